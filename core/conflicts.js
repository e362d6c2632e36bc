// What a phone does with a version of a record that comes from the server.
import { isOpen } from './clock.js';
import { logLostPunches, PUNCH_FIELDS } from './history.js';
import { recordSchemas } from './records.js';
import { instantOf } from './time.js';

const SUBSTANCE = {
  shift: ['jobOrderId', 'clockIn', 'clockOut', 'deleted'],
  break: ['type', 'start', 'end', 'deleted'],
};

/** ignore, hold (aside, for the worker to decide) or take. `shift` is the one that `ours` belongs to, if any. */
export function judgeRemote(ours, theirs, shift) {
  if (instantOf(theirs.updatedAt) < instantOf((ours.held ?? ours).updatedAt)) return 'ignore';
  const isRunningHere = shift && isOpen(shift) && shift.local.writtenHere && !ours.deleted && !ours.end;
  return isRunningHere && SUBSTANCE[ours.entity].some((field) => ours[field] !== theirs[field])
    ? 'hold'
    : 'take';
}

/** Our tapped clock-out or break end, if the winner has none and can take it. */
function rescueTappedEnd(ours, winner) {
  const [start, end] = PUNCH_FIELDS[ours.entity];
  const tappedEnd = ours.local.endTappedHere && ours[end];
  if (!tappedEnd || winner[end] || instantOf(tappedEnd) < instantOf(winner[start])) return {};
  const status = ours.clockIn === winner.clockIn && ours.status === 'closed' ? 'closed' : 'edited';
  const fields = { [end]: tappedEnd, ...(ours.entity === 'shift' && { status }) };
  return recordSchemas[ours.entity].safeParse({ ...winner, ...fields }).success ? fields : {};
}

function rescueCoordinates(ours, winner) {
  const lacks = (field) => typeof ours[field] === 'number' && winner[field] === null;
  return {
    ...(lacks('inLat') && { inLat: ours.inLat, inLng: ours.inLng }),
    ...(lacks('outLat') && ours.clockOut === winner.clockOut && { outLat: ours.outLat, outLng: ours.outLng }),
  };
}

/**
 * Replaces `ours` with `theirs` so that nothing vanishes. Gives the `winner` to store, what was
 * `rescued` into it and must be sent back (punch, place or null), and history `entries` for lost punches.
 */
export function takeRemote(ours, theirs, editLogs) {
  const taken = { ...theirs, entity: ours.entity, local: ours.local, held: null };
  // A deleted paystub lets go of its photo.
  if (!PUNCH_FIELDS[ours.entity])
    return { winner: taken.deleted ? { ...taken, local: {} } : taken, rescued: null, entries: [] };
  const punch = rescueTappedEnd(ours, taken);
  const place = rescueCoordinates(ours, { ...taken, ...punch });
  const winner = { ...taken, ...punch, ...place };
  const rescued =
    Object.entries({ punch, place }).find(([, fields]) => Object.keys(fields).length > 0)?.[0] ?? null;
  return { winner, rescued, entries: logLostPunches(ours, winner, editLogs) };
}

export const heldRecordsOf = (shift) => [...shift.breaks, shift].filter((record) => record.held);

/** Adds to a shift's `writes` what overrules its held versions: working on it here is choosing to keep it. */
export function overruleHeld(shift, writes) {
  const held = heldRecordsOf(shift);
  const written = (record) => writes.find(({ id }) => id === record.id);
  const entries = held.flatMap((record) =>
    logLostPunches(record.held, written(record) ?? record, shift.editLogs),
  );
  return [...entries, ...writes, ...held.filter((record) => !written(record))];
}
