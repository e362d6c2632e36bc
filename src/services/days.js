import { isWithin, jobOrderPeriod } from '../../core/calendar.js';
import { describeDays } from '../../core/days.js';
import { derivedId } from '../../core/ids.js';
import { Refusal } from '../../core/refusal.js';
import { saveRecord } from './db/outbox.js';
import { recordById } from './db/records.js';
import { writeContext } from './moment.js';
import { readWorkRecord } from './workRecord.js';

export function createDays({ db, device }) {
  const saveDay = (jobOrderId, date, fieldsFor) =>
    db.write(async (tx) => {
      const jobOrder = await recordById(tx, jobOrderId);
      if (!isWithin(date, jobOrderPeriod(jobOrder))) throw new Refusal('day_outside_job_order');
      const id = derivedId(jobOrderId, date);
      const day = {
        ...(await recordById(tx, id)),
        entity: 'offeredDay',
        id,
        jobOrderId,
        date,
        deleted: false,
        ...fieldsFor(jobOrder),
      };
      await saveRecord(tx, day, writeContext(device));
    });

  return {
    override: (jobOrderId, date, { offeredHours, note }) =>
      saveDay(jobOrderId, date, () => ({ offeredHours, note, isOverride: true })),
    reset: (jobOrderId, date) =>
      saveDay(jobOrderId, date, (jobOrder) => ({
        offeredHours: jobOrder.defaultOfferedHoursPerDay,
        note: null,
        isOverride: false,
      })),

    /** The job order's days within a period, and any other day on which it was worked. */
    async list(jobOrderId, period) {
      const days = describeDays(period, await db.read((tx) => readWorkRecord(tx, jobOrderId, period)));
      return days.filter((day) => day.offeredHours !== null || day.shifts.length > 0);
    },
  };
}
