import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ApiError } from '../../src/services/sync/http.js';
import { lonePhone, settle } from '../support/phones.js';
import { JOB_ORDER } from '../support/samples.js';

async function phoneAnswering(...script) {
  const phone = await lonePhone();
  phone.api.script.push(...script);
  const wait = (ms) =>
    settle()
      .then(() => phone.device.timers.tickAsync(ms))
      .then(phone.sync.idle);
  return { phone, api: phone.api, device: phone.device, wait };
}

test('a write syncs by itself, and rows for one record are merged only when sent', async () => {
  const { phone, api, wait } = await phoneAnswering('ok');
  await phone.work('08:00', '16:00');
  assert.deepEqual([await phone.badge(), phone.sync.status.getState().pending], [['pending'], 2]);
  await wait(1000);
  assert.deepEqual(
    api.pushes.flat().map(({ payload }) => payload.status),
    ['closed'],
  );
  assert.deepEqual(await phone.badge(), ['synced']);
});

test('timeouts back off by 5 s, 30 s, 2 min, then 10 min, and a write does not hurry them', async () => {
  const { phone, api, wait } = await phoneAnswering(...Array(6).fill('timeout'));
  await phone.work('08:00', '16:00');
  await phone.synced();
  for (const [index, delay] of [5000, 30_000, 120_000, 600_000, 600_000].entries()) {
    await phone.saveUser({ language: 'es' });
    await wait(delay - 1);
    assert.equal(api.pushes.length, index + 1);
    await wait(1);
    assert.equal(api.pushes.length, index + 2);
  }
  const [{ attempts, lastError }] = await phone.outbox();
  assert.deepEqual([attempts, lastError], [6, 'timeout']);
});

test('reconnecting, the foreground and Sync now skip the backoff; nothing is tried offline', async () => {
  const { phone, api, device, wait } = await phoneAnswering('timeout', 'timeout', 'timeout');
  device.setConnected(false);
  await phone.work('08:00', '16:00');
  await phone.synced();
  await wait(3_600_000);
  assert.deepEqual([api.pushes.length, await phone.badge()], [0, ['offline', 'pending']]);
  for (const [index, trigger] of [device.setConnected, device.setForeground, phone.sync.syncNow].entries()) {
    trigger(true);
    await wait(0);
    assert.equal(api.pushes.length, index + 1);
  }
});

test('it pulls every 30 s, in the foreground only', async () => {
  const { api, device, wait } = await phoneAnswering();
  await wait(60_000);
  device.setForeground(false);
  await wait(600_000);
  assert.equal(api.pulls.length, 2);
});

test('Retry-After is honoured', async () => {
  const { phone, api, wait } = await phoneAnswering(
    new ApiError('rate_limited', { status: 429, retryAfterMs: 90_000 }),
  );
  await phone.work('08:00', '16:00');
  await phone.synced();
  await wait(89_999);
  assert.equal(api.pushes.length, 1);
  await wait(1);
  assert.deepEqual(await phone.badge(), ['synced']);
});

test('a 401 pauses sync, and not the clock', async () => {
  const { phone, api, wait } = await phoneAnswering(401);
  await phone.work('08:00', '09:00');
  await phone.synced();
  await phone.work('10:00', '11:00');
  await wait(3_600_000);
  assert.deepEqual([api.pushes.length, await phone.badge()], [1, ['offline', 'pending']]);
  await phone.sync.resume();
  assert.deepEqual(await phone.badge(), ['synced']);
});

test('a 422 fails one item for good, lets the rest through, and a correction replaces it', async () => {
  const { phone, api, wait } = await phoneAnswering(422);
  const id = await phone.addJobOrder();
  await phone.synced();
  await wait(3_600_000);
  assert.deepEqual([api.pushes.length, await phone.badge()], [1, ['refused']]);
  assert.deepEqual(
    (await phone.readSyncDetails()).refusedItems.map(({ lastError }) => lastError),
    ['hourlyRate: rate range'],
  );
  await phone.jobOrders.save({ ...JOB_ORDER, id, unitRates: [], hourlyRate: 16 });
  await phone.synced();
  assert.deepEqual(await phone.badge(), ['synced']);
});

test('a refused request is halved until the one item at fault is found', async () => {
  for (const status of [400, 413, 422]) {
    const { phone, api } = await phoneAnswering();
    const ids = [];
    for (const hour of [10, 11, 12, 13, 14]) ids.push(await phone.work(`${hour}:00`, `${hour}:30`));
    const { push } = api;
    api.push = (items) =>
      items.some(({ entityId }) => entityId === ids[2])
        ? Promise.reject(new ApiError('too_large', { status }))
        : push(items);
    await phone.synced();
    assert.deepEqual(
      api.pushes.flat().map(({ entityId }) => entityId),
      ids.toSpliced(2, 1),
    );
    assert.deepEqual(
      (await phone.outbox()).map(({ entityId, refusalCode }) => [entityId, refusalCode]),
      [[ids[2], 'too_large']],
    );
  }
});

test('a write made during a push is sent after it', async () => {
  const { phone, api } = await phoneAnswering();
  await phone.at('08:00').clock.clockIn(phone.jobOrderId);
  const { push } = api;
  api.push = async (items) => {
    api.push = push;
    await phone.at('16:00').clock.clockOut();
    return push(items);
  };
  await phone.synced();
  assert.deepEqual(
    api.pushes.flat().map(({ payload }) => payload.status),
    ['open', 'closed'],
  );
});
