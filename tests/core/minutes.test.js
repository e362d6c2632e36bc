import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newShift } from '../../core/clock.js';
import { isShortMeal, measureShift, netMinutesOf, tallyShifts, totalMinutes } from '../../core/minutes.js';
import { shiftWarnings } from '../../core/shiftFlags.js';
import { at } from '../support/samples.js';

const shift = (from, to, ...breaks) =>
  newShift({
    id: from + to,
    clockIn: at(from),
    clockOut: to && at(to),
    breaks: breaks.map(([type, start, end]) => ({
      entity: 'break',
      type,
      start: at(start),
      end: end && at(end),
    })),
  });

for (const [name, input, minutes] of [
  ['seconds are cut before subtracting', shift('09:30:44', '11:00:05'), 90],
  ['seconds are cut from breaks too', shift('08:00:50', '16:30:10', ['meal', '12:00:59', '12:30:01']), 480],
  ['a rest is paid', shift('08:00', '16:30', ['rest', '10:00', '10:15']), 510],
  ['an open break ends at clock-out', shift('08:00', '12:20', ['meal', '12:00', null]), 240],
  [
    'overlapping meals are subtracted once',
    shift('08:00', '16:00', ['meal', '12:00', '12:30'], ['meal', '12:15', '12:45']),
    435,
  ],
  ['a meal is clipped to its shift', shift('08:00', '12:10', ['meal', '12:00', '12:30']), 240],
  ['a night shift', shift('22:00', '07-15 06:00'), 480],
]) {
  test(`net minutes: ${name}`, () => assert.equal(netMinutesOf(input), minutes));
}

test('a shift open past midnight keeps counting', () => {
  assert.equal(measureShift(shift('22:00', null), at('07-15 00:01')).total, 121);
});

test('overlapping shifts are both kept and flagged, and shared minutes count for the earlier', () => {
  const shifts = tallyShifts([shift('11:00', '16:00'), shift('08:00', '12:00'), shift('16:00', '16:01')]);
  assert.deepEqual(
    shifts.map(({ minutes }) => minutes.net),
    [240, 240, 1],
  );
  assert.deepEqual(shifts.map(shiftWarnings), [['overlap'], ['overlap'], []]);
});

test('open and deleted shifts add nothing and hide nothing', () => {
  const shifts = [
    shift('06:00', null),
    { ...shift('07:00', '12:00'), deleted: true },
    shift('08:00', '09:00'),
  ];
  assert.equal(totalMinutes(tallyShifts(shifts)).net, 60);
});

test('clipping is flagged', () => {
  assert.deepEqual(shiftWarnings(shift('08:00', '12:10', ['meal', '12:00', '12:30'])), ['clippedBreak']);
});

test('only a finished meal under 30 minutes is marked short', () => {
  const day = shift(
    '08:00',
    null,
    ['meal', '09:00', '09:29'],
    ['meal', '10:00:59', '10:30:00'],
    ['rest', '11:00', '11:10'],
    ['meal', '12:00', null],
  );
  assert.deepEqual(
    day.breaks.map((pause) => isShortMeal(pause, day)),
    [true, false, false, false],
  );
});
