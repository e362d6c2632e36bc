import { paystubPeriod, periodsMeet } from '../../core/calendar.js';
import { tallyShifts } from '../../core/minutes.js';
import { childRecords, live } from './db/records.js';
import { shiftsAround } from './db/shifts.js';
import { readRates } from './jobOrders.js';

function spanning(dates) {
  const sorted = [...dates].sort();
  return { from: sorted[0], to: sorted[sorted.length - 1] };
}

/** All that one job order holds for a period, with enough shifts to check each paystub that touches it. */
export async function readWorkRecord(tx, jobOrderId, period) {
  const paystubs = live(await childRecords(tx, 'paystub', [jobOrderId]))
    .filter((paystub) => periodsMeet(paystubPeriod(paystub), period))
    .sort((a, b) => a.periodStart.localeCompare(b.periodStart));
  const reach = spanning([period, ...paystubs.map(paystubPeriod)].flatMap(({ from, to }) => [from, to]));
  return {
    ...(await readRates(tx, jobOrderId)),
    paystubs,
    offeredDays: live(await childRecords(tx, 'offeredDay', [jobOrderId])),
    // Tallied first: a minute shared with another job order's shift also counts once.
    shifts: tallyShifts(await shiftsAround(tx, reach)).filter((shift) => shift.jobOrderId === jobOrderId),
  };
}
