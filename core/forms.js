// What each form takes: typed text in, record fields out, under the same rules that the server applies.
import * as z from 'zod/mini';
import * as field from './fields.js';
import { daysBetween } from './calendar.js';
import { LIMITS } from './limits.js';
import { datesInOrder, paystubAddsUp } from './records.js';
import { readHours, readNumber } from './typedNumber.js';

const typed = (read, schema) =>
  z.pipe(
    z.transform((input, context) => {
      try {
        return read(input);
      } catch (refusal) {
        context.issues.push({ code: 'custom', message: refusal.code, input });
        return z.NEVER;
      }
    }),
    schema,
  );

const trim = (input) => input.trim();
const text = (schema) => typed(trim, schema);
const optional = (read, schema) => typed((input) => (trim(input) ? read(input) : null), z.nullable(schema));

const period = (start, end) => [
  datesInOrder(start, end),
  z.refine((form) => !(daysBetween(form[start], form[end]) >= LIMITS.periodDays), {
    path: [end],
    error: 'period_too_long',
  }),
];

export const jobOrderForm = z
  .object({
    employerLabel: text(field.label),
    orderNumber: text(field.shortText),
    activity: text(field.shortText),
    startDate: field.date,
    endDate: field.date,
    hourlyRate: typed(readNumber, field.rate),
    defaultOfferedHoursPerDay: typed(readHours, field.offeredHours),
    guaranteedHoursPerWeek: optional(readHours, field.weeklyHours),
    active: field.flag,
    unitRates: z.array(
      z.object({
        id: z.optional(field.id),
        name: text(field.label),
        unit: text(field.label),
        pricePerUnit: typed(readNumber, field.rate),
      }),
    ),
  })
  .check(datesInOrder('startDate', 'endDate'));

export const offeredDayForm = z.object({
  offeredHours: typed(readHours, field.offeredHours),
  note: optional(trim, field.note),
});

export const unitEntryForm = z.object({
  unitRateId: field.id,
  quantity: typed(readNumber, field.quantity),
  reason: z.string(),
});

export const reasonForm = z.object({ reason: text(field.reason) });

export const periodForm = z.object({ from: field.date, to: field.date }).check(...period('from', 'to'));

export const paystubForm = z
  .object({
    jobOrderId: field.id,
    photoUri: z.nullable(z.string()),
    periodStart: field.date,
    periodEnd: field.date,
    hoursPaid: typed(readHours, field.hoursPaid),
    unitsPaid: optional(readNumber, field.unitsPaid),
    gross: typed(readNumber, field.money),
    deductions: typed(readNumber, field.money),
    net: typed(readNumber, field.money),
  })
  .check(...period('periodStart', 'periodEnd'), paystubAddsUp);
