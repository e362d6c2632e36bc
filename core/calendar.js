// Calendar dates are `YYYY-MM-DD` strings, which compare and sort as text. Periods include both ends.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

export const toCalendarDate = (date) => formatISO(date, { representation: 'date' });

export const plusDays = (date, days) => toCalendarDate(addDays(parseISO(date), days));

export const daysBetween = (from, to) => differenceInCalendarDays(parseISO(to), parseISO(from));

export function datesIn({ from, to }) {
  const first = parseISO(from);
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) =>
    toCalendarDate(addDays(first, index)),
  );
}

export const isWithin = (date, { from, to }) => from <= date && date <= to;

/** Monday to Sunday. */
export function weekOf(date) {
  const from = toCalendarDate(startOfISOWeek(parseISO(date)));
  return { from, to: plusDays(from, 6) };
}

export const jobOrderPeriod = ({ startDate, endDate }) => ({ from: startDate, to: endDate });

export const paystubPeriod = ({ periodStart, periodEnd }) => ({ from: periodStart, to: periodEnd });

export const periodsMeet = (a, b) => a.from <= b.to && b.from <= a.to;
