import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lonePhone, settle } from '../support/phones.js';
import { testDevice } from '../support/testDevice.js';

const FIELD = { latitude: 36.61234567891, longitude: -121.6 };

async function awaitingFix() {
  const fixes = [];
  const location = { permit: async () => true, fix: () => new Promise((resolve) => fixes.push(resolve)) };
  const phone = await lonePhone({ device: testDevice({ location }) });
  const { id } = await phone.at('08:00').clock.clockIn(phone.jobOrderId);
  await settle();
  return {
    phone,
    id,
    arrive: () =>
      settle()
        .then(() => fixes.splice(0).forEach((resolve) => resolve(FIELD)))
        .then(settle),
  };
}

test('fixes join the unsent items, so in and out stay two pending', async () => {
  const { phone, arrive } = await awaitingFix();
  await arrive();
  await phone.at('16:00').clock.clockOut();
  await arrive();
  const payloads = (await phone.outbox()).map((row) => JSON.parse(row.payload));
  assert.deepEqual(
    payloads.map(({ inLat, outLat }) => [inLat, outLat]),
    [
      [36.6123457, null],
      [36.6123457, 36.6123457],
    ],
  );
});

test('a fix that comes after the item was sent queues the shift as it now is', async () => {
  const { phone, id, arrive } = await awaitingFix();
  await phone.shifts.discard(id);
  await phone.synced();
  await arrive();
  const [row, ...others] = await phone.outbox();
  assert.deepEqual([row.op, JSON.parse(row.payload).inLng, others], ['delete', -121.6, []]);
});

test('a fix is skipped after 10 seconds, or when the phone slept through them', async () => {
  for (const wait of [(phone) => phone.device.timers.tickAsync(10_000), (phone) => phone.at('09:00')]) {
    const { phone, id, arrive } = await awaitingFix();
    await wait(phone);
    await arrive();
    assert.equal((await phone.shift(id)).inLat, null);
  }
});

test('a denial is remembered and not asked again; with location off nothing is asked', async () => {
  const asked = [];
  const phone = await lonePhone({
    device: testDevice({ location: { permit: async ({ mayAsk }) => !asked.push(mayAsk) } }),
  });
  await phone.at('08:00').clock.clockIn(phone.jobOrderId).then(settle);
  await phone.at('09:00').clock.clockOut().then(settle);
  await phone.saveUser({ locationEnabled: false });
  await phone.work('10:00', '11:00').then(settle);
  assert.deepEqual(asked, [true, false]);
});
