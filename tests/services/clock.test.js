import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clockState, isLongShift } from '../../core/clock.js';
import { lonePhone } from '../support/phones.js';
import { at } from '../support/samples.js';
import { scratchDir } from '../support/scratch.js';
import { testDevice, zoneRules } from '../support/testDevice.js';

async function clockedIn(time = '08:00', options) {
  const phone = await lonePhone(options);
  return { phone, id: (await phone.at(time).clock.clockIn(phone.jobOrderId)).id };
}

test('clock in and out make a closed shift and two outbox items', async () => {
  const phone = await lonePhone();
  const { status, netMinutes } = await phone.shift(await phone.work('09:30:44', '11:00:05'));
  assert.deepEqual([status, netMinutes, (await phone.outbox()).length], ['closed', 90, 2]);
});

test('there is never a second open shift or break', async () => {
  const { phone } = await clockedIn();
  await assert.rejects(phone.clock.clockIn(phone.jobOrderId), { code: 'shift_already_open' });
  const taps = await Promise.allSettled([
    phone.at('12:00').clock.startBreak('meal'),
    phone.clock.startBreak('rest'),
  ]);
  assert.equal(taps[1].reason.code, 'break_already_open');
});

test('clocking out ends a running break at the same time', async () => {
  const { phone, id } = await clockedIn();
  await phone.at('12:00').clock.startBreak('meal');
  await phone.at('12:20').clock.clockOut();
  const { breaks, netMinutes } = await phone.shift(id);
  assert.deepEqual([breaks[0].end, netMinutes], [at('12:20'), 240]);
});

test('a bounce is ignored by monotonic time, whatever the wall clock does', async () => {
  let uptime = 0;
  const { phone } = await clockedIn('08:00', { device: testDevice({ monotonic: () => uptime }) });
  uptime = 999;
  assert.equal(await phone.at('16:00').clock.clockOut(), null);
  uptime = 1000;
  assert.equal((await phone.clock.clockOut()).status, 'closed');
});

test('the time is that of the tap, not of the commit', async () => {
  const phone = await lonePhone();
  const saving = phone.at('08:00').clock.clockIn(phone.jobOrderId);
  phone.at('08:05');
  assert.equal((await saving).clockIn, at('08:00'));
});

test('a shift under 60 seconds can only be kept or discarded', async () => {
  const { phone, id } = await clockedIn('08:00:30');
  await assert.rejects(phone.at('08:01:29').clock.clockOut(), { code: 'under_a_minute' });
  await phone.shifts.discard(id);
  assert.deepEqual(await phone.openShifts(), []);
  assert.equal((await phone.shift(await phone.work('08:02:30', '08:03:30'))).netMinutes, 1);
});

test('the banner is due after 16 hours; exactly 24 are saved, and more needs a finish', async () => {
  const { phone, id } = await clockedIn();
  const [shift] = await phone.openShifts();
  assert.deepEqual(
    ['07-15 00:00', '07-15 00:01'].map((time) => isLongShift(shift, at(time))),
    [false, true],
  );
  await assert.rejects(phone.at('07-15 08:01').clock.clockOut(), { code: 'finish_needed' });
  await assert.rejects(phone.clock.startBreak('meal'), { code: 'finish_needed' });
  await assert.rejects(phone.shifts.correct(id, { clockOut: at('07-15 08:01') }, 'Forgot'), {
    code: 'shift_too_long',
  });
  assert.equal((await phone.at('07-15 08:00:59').clock.clockOut()).netMinutes, 1440);
});

test('a break over two hours is asked about, and ends at the first tap', async () => {
  const { phone } = await clockedIn();
  await phone.at('10:00').clock.startBreak('rest');
  const { code, details } = await phone
    .at('12:01')
    .clock.endBreak()
    .catch((error) => error);
  assert.equal(code, 'long_break');
  assert.equal((await phone.at('12:09').clock.confirmBreakEnd(details.now)).end, at('12:01'));
});

test('a clock set back saves nothing negative, and a correction gets the worker out', async () => {
  const { phone, id } = await clockedIn('14:01');
  await assert.rejects(phone.at('13:02').clock.clockOut(), {
    code: 'clock_behind',
    details: { now: at('13:02'), lastPunch: at('14:01') },
  });
  await phone.shifts.correct(id, { clockIn: at('12:01') }, 'Wrong clock');
  assert.equal((await phone.shift(id)).status, 'open');
  const { status, netMinutes } = await phone.clock.clockOut();
  assert.deepEqual([status, netMinutes], ['edited', 61]);
});

test('clock in is saved even behind the last shift or outside the job order', async () => {
  const phone = await lonePhone();
  await phone.work('12-05 08:00', '12-05 12:00');
  assert.equal((await phone.shift(await phone.work('12-05 11:00', '12-05 16:00'))).overlaps, true);
});

test('a running break survives a restart, days later too', async () => {
  const { phone } = await clockedIn('22:00', { device: testDevice({ dir: scratchDir() }) });
  await phone.at('23:50').clock.startBreak('meal');
  const [shift] = await (await phone.restart()).at('07-25 00:01').openShifts();
  assert.equal(clockState(shift), 'meal');
});

test('punches across daylight saving and a change of zone count the time that passed', async () => {
  const phone = await lonePhone();
  const minutes = async (from, to) => (await phone.shift(await phone.work(from, to))).netMinutes;
  assert.equal(await minutes('2026-03-07T22:00-08:00', '2026-03-08T06:00-07:00'), 420);
  assert.equal(await minutes('2026-10-31T22:00-07:00', '2026-11-01T06:00-08:00'), 540);
  await phone.at('2026-11-10T08:00-08:00').clock.clockIn(phone.jobOrderId);
  phone.device.offsetAt = zoneRules('America/Phoenix');
  const { clockOut, netMinutes } = await phone.at('2026-11-10T16:00-08:00').clock.clockOut();
  assert.deepEqual([clockOut, netMinutes], ['2026-11-10T17:00:00.000-07:00', 480]);
});
