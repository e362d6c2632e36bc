import { isWithin } from '../../core/calendar.js';
import { newShift } from '../../core/clock.js';
import { heldRecordsOf } from '../../core/conflicts.js';
import { planCorrection, planDeletion } from '../../core/corrections.js';
import { STOCK_REASONS } from '../../core/history.js';
import { tallyShifts } from '../../core/minutes.js';
import { Refusal } from '../../core/refusal.js';
import { dateOf } from '../../core/time.js';
import { planUnitEntry } from '../../core/units.js';
import { allJobOrders, childRecords, recordById } from './db/records.js';
import { saveShiftWrites, shiftById, shiftsAround } from './db/shifts.js';
import { writeContext } from './moment.js';
import { adoptVersions } from './sync/merge.js';

const dayOf = (punch) => ({ from: dateOf(punch), to: dateOf(punch) });

export function createShifts({ db, device }) {
  function rewrite(shiftId, reason, plan) {
    const context = { ...writeContext(device), reason };
    return db.write(async (tx) => {
      const shift = shiftId ? await shiftById(tx, shiftId) : newShift({ id: device.newId() });
      if (shift.deleted) throw new Refusal('record_gone');
      await saveShiftWrites(tx, shift, await plan(shift, context, tx), context);
      return shift.id;
    });
  }

  const correcting = (change) => async (shift, context, tx) =>
    planCorrection(shift, change, {
      ...context,
      neighbours: await shiftsAround(tx, dayOf(change.clockIn ?? shift.clockIn)),
    });

  return {
    correct: (shiftId, change, reason) => rewrite(shiftId, reason, correcting(change)),
    addMissed: ({ jobOrderId, ...change }, reason) =>
      rewrite(null, reason, (blank, context, tx) => {
        if (!change.clockOut) throw new Refusal('finish_needed');
        return correcting(change)({ ...blank, jobOrderId }, context, tx);
      }),
    remove: (shiftId, reason) => rewrite(shiftId, reason, planDeletion),
    discard: (shiftId) => rewrite(shiftId, STOCK_REASONS.discarded, planDeletion),
    saveUnits: (shiftId, edit, reason) =>
      rewrite(shiftId, reason, (shift, context) => planUnitEntry(shift, edit, context)),

    keepWorking: (shiftId) => rewrite(shiftId, null, () => []),
    acceptOtherPhone: (shiftId) =>
      db.write(async (tx) => {
        const shift = await shiftById(tx, shiftId);
        const pairs = heldRecordsOf(shift).map((ours) => ({ ours, theirs: ours.held, shift }));
        await adoptVersions(tx, pairs, [shiftId], writeContext(device));
      }),

    async list(period) {
      const shifts = await db.read((tx) => shiftsAround(tx, period));
      return tallyShifts(shifts).filter((shift) => isWithin(dateOf(shift.clockIn), period));
    },

    read: (shiftId) =>
      db.read(async (tx) => {
        const { clockIn, jobOrderId } = await recordById(tx, shiftId);
        return {
          shift: tallyShifts(await shiftsAround(tx, dayOf(clockIn))).find(({ id }) => id === shiftId),
          jobOrders: await allJobOrders(tx),
          unitRates: await childRecords(tx, 'unitRate', [jobOrderId]),
        };
      }),
  };
}
