import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { shiftHistory } from '../../core/history.js';
import { shiftWarnings } from '../../core/shiftFlags.js';
import { signedInPhone } from '../support/phones.js';
import { at, newEmail } from '../support/samples.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(() => server.stop());

const DAY = { from: '2026-07-14', to: '2026-07-14' };
const outcomes = (shift) =>
  shiftHistory(shift).map(({ outcome, oldValue, newValue }) => [outcome, oldValue, newValue]);

async function inTurn(...phones) {
  for (const phone of phones) await phone.synced();
}

async function twoPhones({ clockedIn = true } = {}) {
  const email = newEmail();
  const [a, b] = [await signedInPhone(server, email), await signedInPhone(server, email)];
  a.jobOrderId = b.jobOrderId = await a.addJobOrder();
  const shift = clockedIn && (await a.at('08:00').clock.clockIn(a.jobOrderId));
  await inTurn(a, b);
  return { a, b, id: shift.id };
}

test('a running shift shows on the other phone and follows the first', async () => {
  const { a, b, id } = await twoPhones();
  await a.at('12:00').clock.startBreak('meal');
  await inTurn(a, b);
  assert.equal((await b.openShifts())[0].breaks.length, 1);
  await a.at('12:30').clock.endBreak();
  await a.at('16:30').clock.clockOut();
  await inTurn(a, b);
  const shift = await b.shift(id);
  assert.deepEqual([shift.netMinutes, shift.status, shift.editLogs], [480, 'closed', []]);
});

test('a phone does not download its own push', async () => {
  const { a } = await twoPhones();
  const paths = [];
  a.device.fetch = (url, init) => paths.push(new URL(url).pathname) && fetch(url, init);
  a.db.subscribe((source) => source === 'server' && paths.push('downloaded'));
  await a.at('08:30').clock.clockOut();
  await inTurn(a, a);
  assert.deepEqual(paths, ['/sync/push', '/sync/pull']);
});

test('a close from another phone is held aside until it is accepted', async () => {
  const { a, b, id } = await twoPhones();
  await a.at('12:00').clock.startBreak('meal');
  await inTurn(a, b);
  await b.at('12:20').clock.clockOut();
  await inTurn(b, a);
  const [running] = await a.openShifts();
  assert.deepEqual([running.held.clockOut, running.breaks[0].end], [at('12:20'), null]);
  await a.shifts.acceptOtherPhone(id);
  const shift = await a.shift(id);
  assert.deepEqual(
    [shift.netMinutes, shift.breaks[0].end, shift.editLogs[0].reason],
    [240, at('12:20'), 'Closed from another phone'],
  );
});

test('keep working overrules a close from a phone whose clock is ahead', async () => {
  const { a, b, id } = await twoPhones();
  await b.at('23:00').clock.clockOut();
  await inTurn(b, a);
  await a.at('10:00').shifts.keepWorking(id);
  await inTurn(a, b, a);
  for (const phone of [a, b]) {
    const [shift] = await phone.openShifts();
    assert.deepEqual([shift.held, outcomes(shift)], [null, [['overruled', '', at('23:00')]]]);
  }
});

test('a tapped clock-out that loses is written to the history and flagged', async () => {
  const { a, b, id } = await twoPhones();
  await a.at('16:00').clock.clockOut();
  await b.at('17:00').clock.clockOut();
  await inTurn(b, a, a, b);
  const shift = await b.shift(id);
  assert.deepEqual(outcomes(shift), [
    ['lost', at('16:00'), at('17:00')],
    ['applied', '', at('17:00')],
  ]);
  assert.deepEqual(shiftWarnings(shift), ['lostPunch']);
});

test('a tapped clock-out is applied again to a winner that has none', async () => {
  const { a, b, id } = await twoPhones();
  await a.at('16:00').clock.clockOut();
  await b.at('17:00').shifts.correct(id, { clockIn: at('07:30') }, 'Came early');
  await inTurn(b, a, a, b);
  const { clockIn, clockOut, netMinutes } = await a.shift(id);
  assert.deepEqual([clockIn, clockOut, netMinutes], [at('07:30'), at('16:00'), 510]);
  assert.equal((await b.shift(id)).held.netMinutes, 510);
});

test('the losing correction stays in the history, and a tie goes to the server', async () => {
  const { a, b, id } = await twoPhones();
  await a.at('16:00').clock.clockOut();
  await inTurn(a, b);
  await a.at('18:00').shifts.correct(id, { clockOut: at('16:10') }, 'From A');
  await b.at('18:00').shifts.correct(id, { clockOut: at('16:20') }, 'From B');
  await inTurn(b, a, b);
  for (const phone of [a, b]) {
    assert.deepEqual(outcomes(await phone.shift(id)).sort(), [
      ['applied', at('16:00'), at('16:20')],
      ['overruled', at('16:00'), at('16:10')],
    ]);
  }
});

test('two shifts opened offline are both kept, and each phone drives its own', async () => {
  const { a, b } = await twoPhones({ clockedIn: false });
  const ids = [
    (await a.at('08:00').clock.clockIn(a.jobOrderId)).id,
    (await b.at('11:00').clock.clockIn(a.jobOrderId)).id,
  ];
  await inTurn(a, b, a);
  assert.deepEqual(
    (await a.openShifts()).map(({ id }) => id),
    ids,
  );
  assert.deepEqual(
    (await b.openShifts()).map(({ id }) => id),
    ids.toReversed(),
  );
  await a.at('12:00').clock.clockOut();
  await b.at('16:00').clock.clockOut();
  await inTurn(b, a);
  assert.equal((await a.readSummary(a.jobOrderId, DAY)).minutes.net, 480);
});

test('both phones override the same offered day', async () => {
  const { a, b } = await twoPhones();
  await a.at('09:00').days.override(a.jobOrderId, DAY.from, { offeredHours: 5, note: null });
  await b.at('10:00').days.reset(a.jobOrderId, DAY.from);
  await inTurn(b, a);
  assert.equal((await a.days.list(a.jobOrderId, DAY))[0].offeredHours, 8);
});

test('a shift that arrives after its job order was deleted stays exportable', async () => {
  const { a, b } = await twoPhones({ clockedIn: false });
  await a.jobOrders.remove(a.jobOrderId);
  await b.work('08:00', '16:00');
  await inTurn(a, b, a);
  const [order] = (await a.jobOrders.list()).jobOrders;
  assert.deepEqual([order.deleted, (await a.readSummary(order.id, DAY)).earningsCents], [true, 12_000]);
});
