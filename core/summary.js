// The figures behind the Summary, the paystub comparison and the PDF.
import { isWithin, jobOrderPeriod, paystubPeriod, periodsMeet } from './calendar.js';
import { describeDays } from './days.js';
import { sumOf, totalMinutes } from './minutes.js';
import { addQuantities, hourlyCents, toCents, unitCents } from './money.js';
import { dateOf } from './time.js';

const HOURS_TOLERANCE = 0.25;

/** What the worker's own record comes to over a period. Each line of pay is rounded once. */
function priceWork(period, { jobOrder, unitRates, shifts }) {
  const counted = shifts.filter((shift) => shift.minutes && isWithin(dateOf(shift.clockIn), period));
  const minutes = totalMinutes(counted);
  const entries = counted.flatMap((shift) => shift.unitEntries);
  const unitLines = unitRates
    .map((rate) => {
      const quantity = addQuantities(
        entries.filter((entry) => entry.unitRateId === rate.id).map((entry) => entry.quantity),
      );
      return { rate, quantity, cents: unitCents(quantity, rate.pricePerUnit) };
    })
    .filter((line) => line.quantity > 0);
  const hourlyPayCents = hourlyCents(minutes.net, jobOrder.hourlyRate);
  return {
    minutes,
    units: addQuantities(entries.map((entry) => entry.quantity)),
    unitLines,
    hourlyPayCents,
    earningsCents: hourlyPayCents + sumOf(unitLines, (line) => line.cents),
  };
}

/** Each difference is the worker's record minus the paystub, so a positive one means paid short. */
export function comparePaystub(paystub, record) {
  const work = priceWork(paystubPeriod(paystub), record);
  // In hundredths of a minute, so that the edge of the tolerance is exact.
  const hours = (work.minutes.net * 100 - Math.round(paystub.hoursPaid * 6000)) / 6000;
  const units = paystub.unitsPaid === null ? null : addQuantities([work.units, -paystub.unitsPaid]);
  const gross = work.earningsCents - toCents(paystub.gross);
  return {
    hours: {
      recorded: work.minutes.net / 60,
      paid: paystub.hoursPaid,
      difference: hours,
      flagged: Math.abs(hours) > HOURS_TOLERANCE,
    },
    units: { recorded: work.units, paid: paystub.unitsPaid, difference: units, flagged: Boolean(units) },
    grossCents: {
      recorded: work.earningsCents,
      paid: toCents(paystub.gross),
      difference: gross,
      flagged: gross !== 0,
    },
  };
}

/** Seven-day blocks from the period's first day. One that has not begun, or misses the job order, owes nothing. */
function describeWeeks(days, jobOrder, today) {
  if (jobOrder.guaranteedHoursPerWeek === null) return [];
  const guaranteedMinutes = Math.round(jobOrder.guaranteedHoursPerWeek * 60);
  const weeks = [];
  for (let start = 0; start < days.length; start += 7) {
    const block = days.slice(start, start + 7);
    const dueDays = block.filter(
      ({ date }) => date <= today && isWithin(date, jobOrderPeriod(jobOrder)),
    ).length;
    if (dueDays === 0) continue;
    const workedMinutes = sumOf(block, (day) => day.minutes.net);
    weeks.push({
      from: block[0].date,
      to: block[block.length - 1].date,
      workedMinutes,
      guaranteedMinutes,
      shortfallMinutes: Math.max(0, guaranteedMinutes - workedMinutes),
      isPart: dueDays < 7,
    });
  }
  return weeks;
}

/** `record` is one job order's `{jobOrder, unitRates, shifts (tallied), offeredDays, paystubs}`. */
export function summarize(period, record, today) {
  const days = describeDays(period, record);
  const paystubs = record.paystubs
    .filter((paystub) => periodsMeet(paystubPeriod(paystub), period))
    .map((paystub) => ({
      ...paystub,
      straddles: paystub.periodStart < period.from || paystub.periodEnd > period.to,
      comparison: comparePaystub(paystub, record),
    }));
  return {
    period,
    jobOrder: record.jobOrder,
    days,
    weeks: describeWeeks(days, record.jobOrder, today),
    paystubs,
    ...priceWork(period, record),
    offeredHours: sumOf(days, (day) => day.offeredHours ?? 0),
    paidHours: addQuantities(
      paystubs.filter((paystub) => !paystub.straddles).map((paystub) => paystub.hoursPaid),
    ),
  };
}
