// A shift is read whole, in one query: with its breaks, unit entries, removed ones and edit log.
import { plusDays } from '../../../core/calendar.js';
import { isOpen, rankOpenShifts } from '../../../core/clock.js';
import { overruleHeld } from '../../../core/conflicts.js';
import { instantOf } from '../../../core/time.js';
import { saveRecords } from './outbox.js';
import { IN_LIST, putRecord, queryRecords, SELECT_RECORDS } from './records.js';

/** A 24-hour shift in a far time zone can touch a shift dated this many days away. */
const NEIGHBOUR_DAYS = 2;
const LIVE_SHIFT = `entity = 'shift' AND NOT payload ->> 'deleted'`;

const wholeShifts = (chosenIds) => `
  WITH RECURSIVE family (id) AS (
    ${chosenIds}
    UNION SELECT records.id FROM family CROSS JOIN records ON parentId = family.id
  )
  ${SELECT_RECORDS} WHERE id IN family`;

const OPEN_IDS = 'SELECT id FROM records WHERE isOpen = 1';
const OPEN = wholeShifts(OPEN_IDS);
const BY_ID = wholeShifts(`SELECT id FROM records WHERE id ${IN_LIST}`);
const OPEN_OR_BETWEEN = wholeShifts(`${OPEN_IDS} UNION SELECT id FROM records WHERE day BETWEEN ? AND ?`);

const byStart = (a, b) => instantOf(a.start ?? a.loggedAt) - instantOf(b.start ?? b.loggedAt);

async function readShifts(tx, sql, params) {
  const records = await queryRecords(tx, sql, params);
  const shifts = records
    .filter(({ entity }) => entity === 'shift')
    .map((shift) => ({ ...shift, breaks: [], unitEntries: [], removed: [], editLogs: [] }));
  const owners = new Map(shifts.map((shift) => [shift.id, shift]));
  for (const child of records.filter(({ shiftId }) => shiftId)) {
    const shift = owners.get(child.shiftId);
    const list = child.entity === 'break' ? shift.breaks : shift.unitEntries;
    (child.deleted ? shift.removed : list).push(child);
    owners.set(child.id, shift);
  }
  for (const entry of records)
    if (entry.entity === 'editLog') owners.get(entry.entityId)?.editLogs.push(entry);
  for (const { breaks, unitEntries, removed } of shifts)
    [breaks, unitEntries, removed].forEach((list) => list.sort(byStart));
  return shifts;
}

/** The one that the Clock drives comes first. */
export const openShifts = async (tx) => rankOpenShifts(await readShifts(tx, OPEN));

export const shiftsById = (tx, ids) => readShifts(tx, BY_ID, [JSON.stringify(ids)]);

export const shiftById = async (tx, id) => (await shiftsById(tx, [id]))[0];

/** A period's shifts, deleted ones too, with every open shift and all that could overlap them. */
export const shiftsAround = (tx, { from, to }) =>
  readShifts(tx, OPEN_OR_BETWEEN, [plusDays(from, -NEIGHBOUR_DAYS), plusDays(to, NEIGHBOUR_DAYS)]);

export const countShifts = async (tx) =>
  (await tx.all(`SELECT count(*) AS count FROM records WHERE day IS NOT NULL AND ${LIVE_SHIFT}`))[0].count;

/** How many shifts a job order has, and the dates of its first and last. */
export const shiftExtent = async (tx, jobOrderId) =>
  (
    await tx.all(
      `SELECT count(*) AS count, min(day) AS first, max(day) AS last FROM records WHERE parentId = ? AND ${LIVE_SHIFT}`,
      [jobOrderId],
    )
  )[0];

/** Saves what a tap or a correction writes. Writing to a running shift makes it this phone's to protect. */
export async function saveShiftWrites(tx, shift, writes, context) {
  await saveRecords(tx, shift ? overruleHeld(shift, writes) : writes, context);
  if (!shift || shift.local.writtenHere || !isOpen(shift)) return;
  const saved = await shiftById(tx, shift.id);
  if (isOpen(saved)) await putRecord(tx, { ...saved, local: { ...saved.local, writtenHere: true } });
}
