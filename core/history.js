// The edit history: how entries are written, and how they are read back.
import { derivedId } from './ids.js';
import { instantOf, laterOf, nextUpdatedAt } from './time.js';

/** Reasons that the app fills in. They are stored in English and translated when shown. */
export const STOCK_REASONS = {
  discarded: 'Clocked in by mistake',
  closedElsewhere: 'Closed from another phone',
  unitsAdded: 'Units added after the shift',
  rateChanged: 'Rate changed in the job order',
  lostPunch: 'Replaced from another phone',
};

const LOGGED_FIELDS = {
  shift: ['jobOrderId', 'clockIn', 'clockOut'],
  break: ['type', 'start', 'end'],
  unitEntry: ['unitRateId', 'quantity'],
  jobOrder: ['hourlyRate'],
  unitRate: ['pricePerUnit'],
};

/** The first and last punch of each entity that has punches. */
export const PUNCH_FIELDS = { shift: ['clockIn', 'clockOut'], break: ['start', 'end'] };

const asText = (value) => String(value ?? '');
const isLostPunch = (entry) => entry.reason === STOCK_REASONS.lostPunch;
const shownValues = (entry) => (isLostPunch(entry) ? [entry.oldValue] : [entry.oldValue, entry.newValue]);

/** The `updatedAt` for a write to `record`: above its own, and above any version held aside for it. */
export const versionAfter = ({ updatedAt, held }, now) =>
  nextUpdatedAt(now, held ? laterOf(updatedAt, held.updatedAt) : updatedAt);

/** One entry for each field that differs. `before` is undefined for a record that is being added. */
export function logChanges(before, after, { reason, now, newId }) {
  const fields = after.deleted ? ['deleted'] : LOGGED_FIELDS[after.entity];
  return fields
    .filter((field) => asText(before?.[field]) !== asText(after[field]))
    .map((field) => ({
      entity: 'editLog',
      id: newId(),
      entityId: after.id,
      field,
      oldValue: asText(before?.[field]),
      newValue: asText(after[field]),
      reason,
      at: now,
      // The record's own new version keeps its entries in order even when the clock jumps back.
      updatedAt: versionAfter(after, now),
      deleted: false,
    }));
}

/** Entries for the punches that `winner` replaces and that the record's `entries` do not mention yet. */
export function logLostPunches(loser, winner, entries) {
  const isMentioned = (field) =>
    entries.some(
      (entry) =>
        entry.entityId === loser.id && entry.field === field && shownValues(entry).includes(loser[field]),
    );
  return (PUNCH_FIELDS[winner.entity] ?? [])
    .filter((field) => loser[field] && loser[field] !== winner[field] && !isMentioned(field))
    .map((field) => ({
      entity: 'editLog',
      id: derivedId(loser.id, field, loser[field], loser.updatedAt, winner[field]),
      entityId: loser.id,
      field,
      oldValue: loser[field],
      newValue: asText(winner[field]),
      reason: STOCK_REASONS.lostPunch,
      at: loser.updatedAt,
      updatedAt: loser.updatedAt,
      deleted: false,
    }));
}

/** Walks back from today's values: an entry that does not lead to them lost to another phone. */
function judgeEntries(record, entries) {
  const expected = { ...record };
  const seen = new Set(LOGGED_FIELDS[record.entity].map((field) => field + record[field]));
  const newestFirst = [...entries].sort((a, b) => instantOf(b.updatedAt) - instantOf(a.updatedAt));
  const judged = [];
  for (const entry of newestFirst.filter((each) => !isLostPunch(each))) {
    const applied = asText(expected[entry.field]) === asText(entry.newValue);
    if (applied) {
      expected[entry.field] = entry.oldValue;
      seen.add(entry.field + entry.oldValue);
    }
    judged.push({ ...entry, outcome: applied ? 'applied' : 'overruled' });
  }
  // A lost punch is shown once, and not at all if it was applied again.
  for (const entry of newestFirst.filter(isLostPunch)) {
    if (!seen.has(entry.field + entry.oldValue)) judged.push({ ...entry, outcome: 'lost' });
    seen.add(entry.field + entry.oldValue);
  }
  return judged;
}

/** The entries of `records`, oldest first, each with its `record` and an `outcome`: applied, overruled or lost. */
export function readHistory(records, entries) {
  if (entries.length === 0) return [];
  const fieldOrder = ({ record, field }) => LOGGED_FIELDS[record.entity].indexOf(field);
  return records
    .flatMap((record) =>
      judgeEntries(
        record,
        entries.filter((entry) => entry.entityId === record.id),
      ).map((entry) => ({ ...entry, record })),
    )
    .sort(
      (a, b) =>
        instantOf(a.updatedAt) - instantOf(b.updatedAt) ||
        records.indexOf(a.record) - records.indexOf(b.record) ||
        fieldOrder(a) - fieldOrder(b),
    );
}

export const shiftHistory = (shift) =>
  readHistory([shift, ...shift.breaks, ...shift.unitEntries, ...shift.removed], shift.editLogs);

export const wasCorrected = (shift) => shiftHistory(shift).some((entry) => entry.outcome === 'applied');
