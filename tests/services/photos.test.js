import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createAccount } from '../../src/services/account.js';
import { signedInPhone } from '../support/phones.js';
import { jpeg } from '../support/photos.js';
import { newEmail, PAYSTUB } from '../support/samples.js';
import { startServer, waitFor } from '../support/server.js';

const server = await startServer();
after(() => server.stop());

const photo = async (colour) => (await jpeg(colour)).toString('base64');
const onUpload = (device, answer) =>
  (device.fetch = (url, init) => (url.includes('/image') ? answer() : fetch(url, init)));
const uploadState = async ({ paystubs }) => (await paystubs.list())[0].local.uploadState;

async function phoneWithPhoto(email = newEmail()) {
  const phone = await signedInPhone(server, email);
  phone.jobOrderId = await phone.addJobOrder();
  return {
    phone,
    id: await phone.paystubs.save({
      ...PAYSTUB,
      jobOrderId: phone.jobOrderId,
      photoUri: await photo('white'),
    }),
  };
}

test('a failed upload waits for Retry', async () => {
  const { phone, id } = await phoneWithPhoto();
  assert.equal(await uploadState(phone), 'local');
  onUpload(phone.device, () => Promise.reject(new TypeError('fetch failed')));
  await phone.synced();
  assert.equal(await uploadState(phone), 'failed');
  phone.device.fetch = fetch;
  await phone.paystubs.retryUpload(id).then(phone.sync.idle);
  assert.equal(await uploadState(phone), 'uploaded');
});

test('a stuck upload holds up no punch, and resumes after a kill', async () => {
  const { phone } = await phoneWithPhoto();
  onUpload(phone.device, () => new Promise(() => {}));
  await phone.sync.syncNow();
  await waitFor('the upload', async () => (await uploadState(phone)) === 'uploading');
  await phone.work('08:00', '16:00');
  await phone.sync.syncNow();
  assert.deepEqual(await phone.outbox(), []);

  await phone.close();
  phone.device.fetch = fetch;
  const relaunched = createAccount(phone.device);
  await relaunched.start();
  const { timebook } = relaunched.state.getState();
  await timebook.sync.idle();
  assert.equal(await uploadState(timebook), 'uploaded');
});

test('another phone sees the photo, keeps it through its own correction, and follows a new one', async () => {
  const email = newEmail();
  const { phone, id } = await phoneWithPhoto(email);
  await phone.synced();
  const other = await signedInPhone(server, email);
  const seenOn = async ({ paystubs }) => paystubs.photoUri((await paystubs.list())[0]);
  assert.equal(await seenOn(other), await photo('white'));
  await phone.at('06:10').paystubs.save({ id, photoUri: await photo('red') });
  await other.at('06:20').paystubs.save({ id, hoursPaid: 38 });
  for (const each of [other, phone, other]) await each.synced();
  assert.deepEqual(
    [await seenOn(other), await seenOn(phone), (await phone.paystubs.list())[0].hoursPaid],
    [await photo('red'), await photo('red'), 38],
  );
  await phone.paystubs.remove(id);
  assert.deepEqual(await phone.device.photoFolder(phone.userId).list(), []);
});
