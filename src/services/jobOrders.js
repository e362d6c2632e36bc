import { isWithin, jobOrderPeriod } from '../../core/calendar.js';
import { isOpen } from '../../core/clock.js';
import { planDeletion } from '../../core/corrections.js';
import { logChanges, readHistory, STOCK_REASONS } from '../../core/history.js';
import { Refusal } from '../../core/refusal.js';
import { readBookmarks, setBookmarks } from './db/bookmarks.js';
import { saveRecords } from './db/outbox.js';
import { allJobOrders, childRecords, live, payloadText, recordById } from './db/records.js';
import { shiftExtent } from './db/shifts.js';
import { today, writeContext } from './moment.js';

const idsOf = (records) => records.map(({ id }) => id);
const liveChildren = async (tx, entity, parentIds) => live(await childRecords(tx, entity, parentIds));

function currentFirst(date) {
  const isUnderWay = (order) => isWithin(date, jobOrderPeriod(order));
  return (a, b) =>
    a.deleted - b.deleted ||
    b.active - a.active ||
    isUnderWay(b) - isUnderWay(a) ||
    b.startDate.localeCompare(a.startDate);
}

export async function readRates(tx, jobOrderId) {
  const jobOrder = await recordById(tx, jobOrderId);
  const unitRates = await childRecords(tx, 'unitRate', [jobOrderId]);
  const priced = [jobOrder, ...unitRates];
  return {
    jobOrder,
    unitRates,
    rateHistory: readHistory(priced, await childRecords(tx, 'editLog', idsOf(priced))),
  };
}

async function usedRateIds(tx, jobOrderId) {
  const entries = await liveChildren(tx, 'unitEntry', idsOf(await liveChildren(tx, 'shift', [jobOrderId])));
  return Array.from(new Set(entries.map((entry) => entry.unitRateId)));
}

async function removedWith(tx, jobOrderId) {
  const shifts = await liveChildren(tx, 'shift', [jobOrderId]);
  if (shifts.some(isOpen)) throw new Refusal('job_order_has_open_shift');
  return { shifts, paystubs: await liveChildren(tx, 'paystub', [jobOrderId]) };
}

export function createJobOrders({ db, device, userId }) {
  async function save(
    tx,
    { id = device.newId(), unitRates, removedRateIds = [], ...fields },
    { repriceShifts },
  ) {
    const context = { ...writeContext(device), reason: STOCK_REASONS.rateChanged };
    const stored = [await recordById(tx, id), ...(await childRecords(tx, 'unitRate', [id]))].filter(Boolean);
    const before = (record) => stored.find((each) => each.id === record.id);
    if (stored[0]?.deleted) throw new Refusal('record_gone');

    const removed = stored.filter((rate) => removedRateIds.includes(rate.id));
    const used = removed.length > 0 ? await usedRateIds(tx, id) : [];
    const inUse = removed.find((rate) => used.includes(rate.id));
    if (inUse) throw new Refusal('unit_rate_in_use', { name: inUse.name });

    const changed = [
      { ...fields, entity: 'jobOrder', id, userId, deleted: false },
      ...unitRates.map((rate) => ({
        ...rate,
        entity: 'unitRate',
        id: rate.id ?? device.newId(),
        jobOrderId: id,
        deleted: false,
      })),
      ...removed.map((rate) => ({ ...rate, deleted: true })),
    ]
      .map((record) => ({ ...before(record), ...record }))
      .filter((record) => !before(record) || payloadText(before(record)) !== payloadText(record));

    const { count } = await shiftExtent(tx, id);
    const entries =
      count > 0
        ? live(changed)
            .filter(before)
            .flatMap((record) => logChanges(before(record), record, context))
        : [];
    if (entries.length > 0 && !repriceShifts) throw new Refusal('reprices_shifts', { count });
    await saveRecords(tx, [...entries, ...changed], context);
    return id;
  }

  async function remove(tx, id, reason) {
    const context = { ...writeContext(device), reason };
    const { shifts, paystubs } = await removedWith(tx, id);
    // Unit rates stay, to price a shift that another phone has yet to send.
    const others = [...paystubs, await recordById(tx, id)];
    await saveRecords(
      tx,
      [
        ...shifts.flatMap((shift) => planDeletion(shift, context)),
        ...others.map((record) => ({ ...record, deleted: true, local: {} })),
      ],
      context,
    );
  }

  return {
    save: (jobOrder, options = {}) => db.write((tx) => save(tx, jobOrder, options)),
    remove: (id, reason) => db.write((tx) => remove(tx, id, reason)),
    choose: (jobOrderId) => db.write((tx) => setBookmarks(tx, { jobOrderId, chosenOn: today(device) })),

    /** A deleted job order is listed only while it has shifts, which another phone must have sent. */
    list: () =>
      db.read(async (tx) => {
        const jobOrders = [];
        for (const order of await allJobOrders(tx))
          if (!order.deleted || (await shiftExtent(tx, order.id)).count > 0) jobOrders.push(order);
        const date = today(device);
        const { jobOrderId, chosenOn } = await readBookmarks(tx);
        // A choice lapses when its job order ends, unless it was made after that.
        const chosen = jobOrders.find(
          ({ id, endDate }) => id === jobOrderId && (date <= endDate || endDate < chosenOn),
        );
        return { jobOrders: jobOrders.sort(currentFirst(date)), chosenId: chosen?.id ?? null };
      }),

    read: (id) =>
      db.read(async (tx) => {
        const { unitRates, ...rest } = await readRates(tx, id);
        return { ...rest, unitRates: live(unitRates), usedRateIds: await usedRateIds(tx, id) };
      }),

    async previewRemoval(id) {
      const { shifts, paystubs } = await db.read((tx) => removedWith(tx, id));
      return { shifts: shifts.length, paystubs: paystubs.length };
    },
  };
}
