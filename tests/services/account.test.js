import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { createAccount } from '../../src/services/account.js';
import { signedInPhone, signInOn } from '../support/phones.js';
import { jpeg } from '../support/photos.js';
import { newEmail, PAYSTUB } from '../support/samples.js';
import { scratchDir } from '../support/scratch.js';
import { CLI, startServer } from '../support/server.js';
import { testDevice } from '../support/testDevice.js';

const server = await startServer();
after(() => server.stop());

const photoUri = (await jpeg()).toString('base64');
const noSignal = () => Promise.reject(new TypeError('fetch failed'));
const shiftCount = async (phone) => (await phone.readSyncDetails()).shifts;

async function addWork(phone) {
  const jobOrderId = await phone.addJobOrder();
  await phone.work('08:00', '16:00', jobOrderId);
  await phone.paystubs.save({ ...PAYSTUB, jobOrderId, photoUri });
  return phone;
}

async function assertServerHasWork(email) {
  const fresh = await signedInPhone(server, email);
  const [paystub] = await fresh.paystubs.list();
  assert.deepEqual([await shiftCount(fresh), await fresh.paystubs.photoUri(paystub)], [1, photoUri]);
}

/** Takes a backup, and gives the function that restores it. */
function backUp() {
  const file = join(scratchDir(), 'backup.db');
  const run = (command) => execFileSync(process.execPath, [CLI, command, file], { env: server.env });
  run('backup');
  return () =>
    server
      .stop()
      .then(() => run('restore'))
      .then(server.start);
}

test('on a shared phone the next person sees and sends nothing of the last', async () => {
  const email = newEmail();
  const { account } = await addWork(await signedInPhone(server, email));
  await account.signOut();
  const next = await signInOn(account, server, newEmail());
  assert.deepEqual([await shiftCount(next), await next.outbox()], [0, []]);
  assert.equal(await shiftCount(await signedInPhone(server, email)), 0);
  await account.signOut();
  await signInOn(account, server, email);
  await assertServerHasWork(email);
});

test('an expired token shows Offline until it is refreshed, by the phone’s own clock', async () => {
  const phone = await signedInPhone(server, newEmail());
  assert.deepEqual(await phone.badge(), ['synced']);
  phone.device.fetch = async () => new Response('', { status: 503 });
  await phone.at('07-20 08:00').synced();
  assert.deepEqual(await phone.badge(), ['offline']);
  phone.device.fetch = fetch;
  await phone.synced();
  assert.deepEqual(await phone.badge(), ['synced']);
});

test('a refused refresh pauses sync until the worker signs in again', async () => {
  const email = newEmail();
  const phone = await addWork(await signedInPhone(server, email));
  await server.call('/auth/sign-out', { json: await phone.device.tokens.get() });
  await phone.synced();
  assert.equal(phone.sync.status.getState().pause, 'signIn');
  await signInOn(phone.account, server, email);
  await assertServerHasWork(email);
});

test('a restored server gets everything again, photos too', async () => {
  const email = newEmail();
  const phone = await signedInPhone(server, email);
  const restore = backUp();
  await (await addWork(phone)).synced();
  await restore();
  await phone.synced();
  await assertServerHasWork(email);
});

test('when the server has lost the account, the records move only if the worker chooses', async () => {
  const restore = backUp();
  const email = newEmail();
  const phone = await addWork(await signedInPhone(server, email));
  await phone.synced();
  await restore();
  await phone.synced();
  assert.equal(phone.sync.status.getState().pause, 'signIn');
  const renewed = await signInOn(phone.account, server, email);
  assert.deepEqual([await shiftCount(renewed), phone.device.drivers.size], [0, 2]);
  await phone.account.bringEarlierRecords();
  await renewed.synced();
  await assertServerHasWork(email);
});

test('deleting the account clears this phone only once the server confirms, and never another', async () => {
  const email = newEmail();
  const phone = await addWork(await signedInPhone(server, email));
  const { device, account } = phone;
  await phone.synced();
  const other = await signedInPhone(server, email);

  device.fetch = (url, init) => fetch(url, init).then(noSignal);
  await assert.rejects(account.deleteAccount(), { code: 'network' });
  assert.equal(await shiftCount(phone), 1);
  device.fetch = fetch;
  await account.deleteAccount();
  assert.deepEqual(
    [device.drivers.size, await device.photoFolder(phone.userId).list(), await device.tokens.get()],
    [0, [], null],
  );

  await other.at('07-20 08:00').synced();
  assert.deepEqual([other.sync.status.getState().pause, await shiftCount(other)], ['accountDeleted', 1]);
});

test('tokens left in the keychain by an earlier install are dropped', async () => {
  const { tokens } = (await signedInPhone(server, newEmail())).device;
  await createAccount(testDevice({ tokens })).start();
  assert.equal(await tokens.get(), null);
});
