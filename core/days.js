import { datesIn, isWithin, jobOrderPeriod } from './calendar.js';
import { totalMinutes } from './minutes.js';
import { dateOf } from './time.js';

/** Each date of a period with its offered hours (null outside the job order), tallied shifts and minutes. */
export function describeDays(period, { jobOrder, shifts, offeredDays }) {
  const overrides = new Map(offeredDays.filter((day) => day.isOverride).map((day) => [day.date, day]));
  const shiftsByDate = new Map(datesIn(period).map((date) => [date, []]));
  for (const shift of shifts) shiftsByDate.get(dateOf(shift.clockIn))?.push(shift);
  return Array.from(shiftsByDate, ([date, dayShifts]) => {
    const inOrder = isWithin(date, jobOrderPeriod(jobOrder));
    const override = inOrder ? overrides.get(date) : undefined;
    return {
      date,
      offeredHours: inOrder ? (override?.offeredHours ?? jobOrder.defaultOfferedHoursPerDay) : null,
      isOverride: Boolean(override),
      note: override?.note ?? null,
      shifts: dayShifts,
      minutes: totalMinutes(dayShifts),
    };
  });
}
