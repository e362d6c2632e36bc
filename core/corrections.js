// Corrections to a shift. Only the times that the worker typed are judged, so that an oddity left by
// a wrong clock or a second phone never blocks the correction of something else.
import { newBreak } from './clock.js';
import * as field from './fields.js';
import { logChanges } from './history.js';
import { breakSpan, liesOutsideShift, netMinutesOf, sharedSpan, shiftSpan } from './minutes.js';
import { shiftLengthFault } from './records.js';
import { Refusal } from './refusal.js';
import { laterOf, minutesBetween } from './time.js';

export function requireReason(typed = '') {
  const { data, error } = field.reason.safeParse(typed.trim());
  if (error) throw new Refusal(error.issues[0].message, { field: 'reason' });
  return data;
}

/**
 * The shift as `change` would leave it. A change holds only what the worker touched:
 * `{jobOrderId?, clockIn?, clockOut?, breaks?: [{id?, type?, start?, end?, deleted?}]}`.
 */
export function applyChange(shift, { breaks: edits = [], ...times }, newId) {
  const known = (edit) => shift.breaks.some((pause) => pause.id === edit.id);
  if (shift.deleted || edits.some((edit) => edit.id && !known(edit))) throw new Refusal('record_gone');
  const closesAt = !shift.clockOut && times.clockOut;
  const breaks = [
    ...shift.breaks.map((pause) => ({ ...pause, ...edits.find((edit) => edit.id === pause.id) })),
    ...edits.filter((edit) => !edit.id).map((edit) => newBreak({ ...edit, id: newId(), shiftId: shift.id })),
  ].map((pause) =>
    closesAt && !pause.end && !pause.deleted ? { ...pause, end: laterOf(closesAt, pause.start) } : pause,
  );
  return {
    ...shift,
    ...times,
    breaks: breaks.filter((pause) => !pause.deleted),
    removed: breaks.filter((pause) => pause.deleted),
  };
}

function requirePast(before, after, fields, now) {
  for (const name of fields) {
    if (after[name] && after[name] !== before?.[name] && minutesBetween(now, after[name]) > 0)
      throw new Refusal('in_the_future', { time: after[name], now });
  }
}

const grew = (before, after) =>
  Boolean(after) && (!before || after.from < before.from || after.to > before.to);

function checkShiftTimes(before, after, neighbours, now) {
  requirePast(before, after, ['clockIn', 'clockOut'], now);
  const fault = shiftLengthFault(after);
  if (fault) throw new Refusal(fault, { clockIn: after.clockIn, clockOut: after.clockOut });
  const overlap = (shift, other) => shift.clockIn && sharedSpan(shiftSpan(shift, now), shiftSpan(other, now));
  const other = neighbours.find(
    (each) => each.id !== after.id && !each.deleted && grew(overlap(before, each), overlap(after, each)),
  );
  if (other) throw new Refusal('shifts_overlap', { start: other.clockIn, end: other.clockOut ?? now });
}

function checkBreak(pause, before, after, now) {
  const earlier = ({ id }) => before.breaks.find((each) => each.id === id);
  const was = earlier(pause);
  const retimed = was?.start !== pause.start || was?.end !== pause.end;
  const details = { breakId: was?.id, start: pause.start, end: pause.end ?? now };
  requirePast(was, pause, pause.end === pause.start ? ['start'] : ['start', 'end'], now);
  if (!was && !pause.end) throw new Refusal('break_end_needed');
  if (retimed && pause.end && minutesBetween(pause.start, pause.end) < 0)
    throw new Refusal('break_backwards', details);
  if (liesOutsideShift(pause, after) && (retimed || !liesOutsideShift(was, before))) {
    throw new Refusal('break_outside_shift', {
      ...details,
      clockIn: after.clockIn,
      clockOut: after.clockOut ?? now,
    });
  }
  if (!retimed) return;
  const overlap = (a, b, shift) => a && b && sharedSpan(breakSpan(a, shift, now), breakSpan(b, shift, now));
  const other = after.breaks.find(
    (each) => each !== pause && grew(overlap(was, earlier(each), before), overlap(pause, each, after)),
  );
  if (other) throw new Refusal('breaks_overlap', { start: other.start, end: other.end ?? now });
}

/** Throws a Refusal that names the first rule that `after` breaks. */
export function checkChange(before, after, { neighbours, now }) {
  checkShiftTimes(before, after, neighbours, now);
  for (const pause of after.breaks) checkBreak(pause, before, after, now);
}

export const asEdited = (shift) =>
  shift.clockOut ? { ...shift, status: 'edited', netMinutes: netMinutesOf(shift) } : shift;

/** The records that a correction writes. A missed shift is a correction to a shift with no times yet. */
export function planCorrection(shift, change, { reason, neighbours, now, newId }) {
  const after = applyChange(shift, change, newId);
  checkChange(shift, after, { neighbours, now });
  const context = { reason: requireReason(reason), now, newId };
  const entries = logChanges(shift, after, context);
  const records = entries.length > 0 || after.clockOut ? [asEdited(after)] : [];
  for (const pause of [...after.breaks, ...after.removed]) {
    const changes = logChanges(
      shift.breaks.find(({ id }) => id === pause.id),
      pause,
      context,
    );
    entries.push(...changes);
    if (changes.length > 0) records.unshift(pause);
  }
  if (entries.length === 0) throw new Refusal('nothing_changed');
  return [...entries, ...records];
}

export function planDeletion(shift, { reason, now, newId }) {
  const deleted = { ...shift, deleted: true };
  return [...logChanges(shift, deleted, { reason: requireReason(reason), now, newId }), deleted];
}
