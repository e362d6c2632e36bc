// The clock's states, and the records that each tap writes.
import { logChanges, STOCK_REASONS, wasCorrected } from './history.js';
import { byClockIn, netMinutesOf } from './minutes.js';
import { Refusal } from './refusal.js';
import { DAY_MINUTES, instantOf, laterOf, MINUTE_MS, minutesBetween } from './time.js';

const LONG_SHIFT_MINUTES = 16 * 60;
const LONG_BREAK_MINUTES = 2 * 60;

export const isOpen = (shift) => shift.status === 'open' && !shift.deleted;

/** More than one only after two phones each started a break. */
export const openBreaksOf = (shift) => shift.breaks.filter((pause) => !pause.end);

/** out, working, meal or rest. */
export const clockState = (shift) => (shift ? (openBreaksOf(shift)[0]?.type ?? 'working') : 'out');

/** Open shifts, the one that the Clock drives first: this phone's own, then the latest. */
export function rankOpenShifts(shifts) {
  const claim = ({ local }) => (local.startedHere ? 2 : Number(Boolean(local.writtenHere)));
  return shifts.filter(isOpen).sort((a, b) => claim(b) - claim(a) || byClockIn(b, a));
}

export const isLongShift = (shift, now) => minutesBetween(shift.clockIn, now) > LONG_SHIFT_MINUTES;

export const newShift = (fields) => ({
  entity: 'shift',
  clockOut: null,
  inLat: null,
  inLng: null,
  outLat: null,
  outLng: null,
  status: 'open',
  netMinutes: 0,
  deleted: false,
  local: { startedHere: true, writtenHere: true },
  breaks: [],
  unitEntries: [],
  removed: [],
  editLogs: [],
  ...fields,
});

export const newBreak = (fields) => ({ entity: 'break', end: null, deleted: false, local: {}, ...fields });

function requirePunchable(shift, now) {
  if (!shift) throw new Refusal('no_open_shift');
  const lastPunch = shift.breaks
    .flatMap(({ start, end }) => [start, end ?? start])
    .reduce(laterOf, shift.clockIn);
  if (instantOf(now) < instantOf(lastPunch)) throw new Refusal('clock_behind', { now, lastPunch });
  if (minutesBetween(shift.clockIn, now) > DAY_MINUTES) throw new Refusal('finish_needed');
}

const endOpenBreaks = (shift, now, endTappedHere) =>
  openBreaksOf(shift).map((pause) => ({ ...pause, end: now, local: { endTappedHere } }));

// Each tap takes the driven open shift, if any, and gives the records to write.

export function clockIn(shift, { now, newId, jobOrderId }) {
  if (shift) throw new Refusal('shift_already_open');
  return [newShift({ id: newId(), jobOrderId, clockIn: now })];
}

export function startBreak(shift, { now, newId, type }) {
  requirePunchable(shift, now);
  if (clockState(shift) !== 'working') throw new Refusal('break_already_open');
  return [newBreak({ id: newId(), shiftId: shift.id, type, start: now })];
}

export function endBreak(shift, { now, confirmed }) {
  requirePunchable(shift, now);
  const [pause] = openBreaksOf(shift);
  if (!pause) throw new Refusal('no_open_break');
  if (!confirmed && minutesBetween(pause.start, now) > LONG_BREAK_MINUTES)
    throw new Refusal('long_break', { start: pause.start, now });
  return endOpenBreaks(shift, now, true);
}

export function clockOut(shift, { now, newId }) {
  requirePunchable(shift, now);
  if (instantOf(now) - instantOf(shift.clockIn) < MINUTE_MS) throw new Refusal('under_a_minute');
  // Closing another phone's shift is a correction, so it yields if that phone keeps working.
  const endTappedHere = Boolean(shift.local.writtenHere);
  const closed = {
    ...shift,
    clockOut: now,
    status: endTappedHere && !wasCorrected(shift) ? 'closed' : 'edited',
    netMinutes: netMinutesOf({ ...shift, clockOut: now }),
    local: { ...shift.local, endTappedHere },
  };
  const entries = endTappedHere
    ? []
    : logChanges(shift, closed, { reason: STOCK_REASONS.closedElsewhere, now, newId });
  return [...entries, ...endOpenBreaks(shift, now, endTappedHere), closed];
}
