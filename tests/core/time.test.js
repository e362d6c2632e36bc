import assert from 'node:assert/strict';
import { test } from 'node:test';
import { datesIn, weekOf } from '../../core/calendar.js';
import { newShift } from '../../core/clock.js';
import { draftOf, readDraft } from '../../core/correctionDraft.js';
import { minutesBetween, nextUpdatedAt, toPunch } from '../../core/time.js';
import { at } from '../support/samples.js';
import { LOS_ANGELES, zoneRules } from '../support/testDevice.js';

function finish(clockIn, clockOut, offsetAt = LOS_ANGELES) {
  const shift = newShift({ clockIn });
  return readDraft({ ...draftOf(shift), clockOut }, shift, { offsetAt, mustClose: true });
}

test('a punch keeps the offset that it was made with', () => {
  const instant = Date.parse('2026-07-14T13:02:41.120Z');
  assert.equal(toPunch(instant, -420), '2026-07-14T06:02:41.120-07:00');
  assert.equal(toPunch(instant, 345), '2026-07-14T18:47:41.120+05:45');
});

test('a write from a slow clock still comes after the last one', () => {
  assert.equal(nextUpdatedAt(at('08:00'), at('09:00')), '2026-07-14T09:00:00.001-07:00');
});

test('an end corrected across the autumn change counts the extra hour and leaves the start alone', () => {
  const clockIn = '2026-11-01T01:30:12.345-07:00';
  const change = finish(clockIn, { date: '2026-11-01', time: '06:00' });
  assert.deepEqual(change, { clockOut: '2026-11-01T06:00:00.000-08:00', breaks: [] });
  assert.equal(minutesBetween(clockIn, change.clockOut), 330);
});

test('a time that the spring change skips is refused', () => {
  const clockIn = '2026-03-07T22:00:00.000-08:00';
  assert.throws(() => finish(clockIn, { date: '2026-03-08', time: '02:30' }), { code: 'time_skipped' });
  assert.equal(minutesBetween(clockIn, finish(clockIn, { date: '2026-03-08', time: '06:00' }).clockOut), 420);
});

test('a time that the autumn change repeats is asked about', () => {
  const clockIn = '2026-10-31T22:00:00.000-07:00';
  const picked = { date: '2026-11-01', time: '01:30' };
  assert.throws(() => finish(clockIn, picked), { code: 'time_repeated' });
  assert.equal(finish(clockIn, { ...picked, offset: -420 }).clockOut, '2026-11-01T01:30:00.000-07:00');
  assert.equal(finish(clockIn, { ...picked, offset: -480 }).clockOut, '2026-11-01T01:30:00.000-08:00');
});

test('after travelling, a picked time takes the offset of the shift', () => {
  const change = finish(
    at('09-06 15:30'),
    { date: '2026-09-06', time: '23:30' },
    zoneRules('America/Mexico_City'),
  );
  assert.equal(change.clockOut, at('09-06 23:30'));
});

test('picking the same minute again keeps the seconds of the punch', () => {
  const shift = newShift({ clockIn: at('08:00:44') });
  const draft = { ...draftOf(shift), clockIn: { date: '2026-07-14', time: '08:00' } };
  assert.deepEqual(readDraft(draft, shift, { offsetAt: LOS_ANGELES }), { breaks: [] });
});

test('a finish is never guessed', () => {
  assert.throws(() => finish(at('08:00'), { date: '2026-07-14', time: '' }), { code: 'time_required' });
});

test('weeks run from Monday to Sunday, through clock changes', () => {
  assert.deepEqual(weekOf('2026-07-12'), { from: '2026-07-06', to: '2026-07-12' });
  for (const sunday of ['2026-03-08', '2026-09-06', '2026-10-04', '2026-11-01']) {
    const dates = datesIn(weekOf(sunday));
    assert.deepEqual([new Set(dates).size, dates[6]], [7, sunday]);
  }
});
