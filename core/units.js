import { asEdited, requireReason } from './corrections.js';
import { logChanges, STOCK_REASONS } from './history.js';
import { Refusal } from './refusal.js';

/** The records that adding (no `id`), correcting or removing (`deleted`) a unit entry writes. */
export function planUnitEntry(shift, edit, { reason, now, newId }) {
  const before = shift.unitEntries.find(({ id }) => id === edit.id);
  if (shift.deleted || (edit.id && !before)) throw new Refusal('record_gone');
  const entry = before
    ? { ...before, ...edit }
    : { entity: 'unitEntry', shiftId: shift.id, loggedAt: now, deleted: false, ...edit, id: newId() };
  if (!shift.clockOut) return [entry];
  const entries = logChanges(before, entry, {
    reason: before ? requireReason(reason) : STOCK_REASONS.unitsAdded,
    now,
    newId,
  });
  if (entries.length === 0) throw new Refusal('nothing_changed');
  // A shift that is already marked is left alone, so that units never overrule another phone's times.
  return [...entries, entry, ...(shift.status === 'edited' ? [] : [asEdited(shift)])];
}
