import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shiftHistory } from '../../core/history.js';
import { enteredLaterAt } from '../../core/shiftFlags.js';
import { lonePhone } from '../support/phones.js';
import { at } from '../support/samples.js';

const pause = (type, start, end) => ({ type, start: at(start), end: at(end) });

async function workedDay() {
  const phone = await lonePhone();
  await phone.work('05:00', '07:00');
  const { id } = await phone.at('08:00:44').clock.clockIn(phone.jobOrderId);
  const meal = await phone.at('12:00').clock.startBreak('meal');
  await phone.at('12:30').clock.endBreak();
  await phone.at('16:30').clock.clockOut();
  return { phone: phone.at('18:00'), id, mealId: meal.id };
}

test('a correction logs one entry for each changed field and marks the shift', async () => {
  const { phone, id, mealId } = await workedDay();
  await phone.shifts.correct(
    id,
    { clockOut: at('17:00'), breaks: [{ id: mealId, type: 'rest' }] },
    '  Wrong button ',
  );
  const shift = await phone.shift(id);
  assert.deepEqual([shift.status, shift.netMinutes, shift.clockIn], ['edited', 540, at('08:00:44')]);
  assert.deepEqual(
    shiftHistory(shift).map(({ field, oldValue, newValue, reason }) => [field, oldValue, newValue, reason]),
    [
      ['clockOut', at('16:30'), at('17:00'), 'Wrong button'],
      ['type', 'meal', 'rest', 'Wrong button'],
    ],
  );
});

test('breaks can be added at the very start, touch each other, and be removed', async () => {
  const { phone, id, mealId } = await workedDay();
  await phone.shifts.correct(
    id,
    { breaks: [pause('meal', '08:00', '08:10'), pause('rest', '12:30', '12:40')] },
    'Forgot',
  );
  await phone.shifts.correct(
    id,
    { clockIn: at('07:00'), breaks: [{ id: mealId, deleted: true }] },
    'No meal',
  );
  assert.equal((await phone.shift(id)).netMinutes, 560);
});

for (const [code, change, details, reason = 'Forgot'] of [
  ['reason_too_short', { clockOut: at('17:00') }, { field: 'reason' }, ' ab '],
  ['in_the_future', { clockOut: at('18:01') }, { time: at('18:01'), now: at('18:00') }],
  ['shift_too_short', { clockOut: at('08:00') }, { clockIn: at('08:00:44'), clockOut: at('08:00') }],
  ['shifts_overlap', { clockIn: at('06:59') }, { start: at('05:00'), end: at('07:00') }],
  ['breaks_overlap', { breaks: [pause('rest', '12:29', '12:40')] }, { start: at('12:00'), end: at('12:30') }],
  ['break_outside_shift', { clockOut: at('12:15') }],
  ['break_backwards', { breaks: [pause('rest', '10:10', '10:00')] }],
  ['nothing_changed', {}],
]) {
  test(`a correction is refused, changing nothing: ${code}`, async () => {
    const { phone, id } = await workedDay();
    const before = [await phone.shift(id), await phone.outbox()];
    await assert.rejects(phone.shifts.correct(id, change, reason), { code, ...(details && { details }) });
    assert.deepEqual([await phone.shift(id), await phone.outbox()], before);
  });
}

test('an overlap made by taps may shrink or stay, but not grow', async () => {
  const phone = await lonePhone();
  await phone.work('08:00', '12:00');
  const id = await phone.work('11:00', '16:00');
  await phone.shifts.correct(id, { clockOut: at('15:00') }, 'Left early');
  await phone.shifts.correct(id, { clockIn: at('11:30') }, 'Came late');
  await assert.rejects(phone.shifts.correct(id, { clockIn: at('11:29') }, 'Came early'), {
    code: 'shifts_overlap',
  });
});

test('an earlier finish during a forgotten break ends the break too', async () => {
  const phone = await lonePhone();
  const { id } = await phone.at('08:00').clock.clockIn(phone.jobOrderId);
  await phone.at('12:00').clock.startBreak('meal');
  await phone.at('07-16 06:00').shifts.correct(id, { clockOut: at('12:20') }, 'Battery');
  const { breaks, netMinutes, status } = await phone.shift(id);
  assert.deepEqual([breaks[0].end, netMinutes, status], [at('12:20'), 240, 'edited']);
});

test('a missed shift shows when it was entered; a deleted one keeps its reason and frees its hours', async () => {
  const { phone, id } = await workedDay();
  const missed = {
    jobOrderId: phone.jobOrderId,
    clockIn: at('09:00'),
    clockOut: at('17:30'),
    breaks: [pause('meal', '13:00', '13:30')],
  };
  await assert.rejects(phone.shifts.addMissed(missed, 'Forgot'), { code: 'shifts_overlap' });
  await phone.shifts.remove(id, 'Recorded twice');
  const added = await phone.shift(await phone.shifts.addMissed(missed, 'Forgot'));
  assert.deepEqual([enteredLaterAt(added), added.minutes.net], [at('18:00'), 480]);
  assert.equal(shiftHistory(await phone.shift(id))[0].reason, 'Recorded twice');
});

test('units are free during a shift, and edits after it', async () => {
  const phone = await lonePhone();
  const { id } = await phone.at('08:00').clock.clockIn(phone.jobOrderId);
  const unitRateId = (await phone.shifts.read(id)).unitRates[0].id;
  await phone.shifts.saveUnits(id, { unitRateId, quantity: 100 });
  assert.equal((await phone.at('16:00').clock.clockOut()).status, 'closed');
  await phone.shifts.saveUnits(id, { unitRateId, quantity: 20 });
  const [first] = (await phone.shift(id)).unitEntries;
  await assert.rejects(phone.shifts.saveUnits(id, { id: first.id, quantity: 90 }), {
    code: 'reason_too_short',
  });
  await phone.at('17:00').shifts.saveUnits(id, { id: first.id, deleted: true }, 'Twice');
  const shift = await phone.shift(id);
  assert.deepEqual([shift.status, shift.unitEntries.length], ['edited', 1]);
  assert.deepEqual(
    [...new Set(shiftHistory(shift).map(({ reason }) => reason))],
    ['Units added after the shift', 'Twice'],
  );
});
