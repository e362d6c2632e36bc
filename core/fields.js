// The rules for single values, declared once for the forms and the server.
// Each message is a code: the app translates it, and the server reports it.
import * as z from 'zod/mini';
import { LIMITS } from './limits.js';

const hasDecimals = (places) =>
  z.refine((value) => Number(value.toFixed(places)) === value, `max_${places}_decimals`);
const between = (min, max, code) => z.number('not_a_number').check(z.gte(min, code), z.lte(max, code));
const text = (max, code) =>
  z.string('required').check(
    z.maxLength(max, code),
    // SQLite ends a text at a NUL, which would silently cut it.
    z.refine((value) => !value.includes('\0'), 'bad_character'),
  );
const holds = (length, code) => z.refine((value) => value.trim().length >= length, code);

export const id = z.guid('bad_id');
export const date = z.iso.date('bad_date');
export const dateTime = z.iso
  .datetime({ offset: true, error: 'bad_time' })
  .check(z.maxLength(40, 'bad_time'));
export const flag = z.boolean('required');
export const oneOf = (...values) => z.enum(values, 'bad_choice');
export const language = oneOf('en', 'es');

export const shortText = text(LIMITS.labelLength, 'label_too_long');
export const label = shortText.check(holds(1, 'required'));
export const note = text(LIMITS.noteLength, 'note_too_long');
export const reason = note.check(holds(LIMITS.reasonMinLength, 'reason_too_short'));

export const latitude = between(-90, 90, 'bad_coordinate');
export const longitude = between(-180, 180, 'bad_coordinate');
export const netMinutes = between(0, LIMITS.hoursPerDay * 60, 'bad_minutes').check(
  z.refine(Number.isInteger, 'bad_minutes'),
);

export const rate = between(Number.MIN_VALUE, LIMITS.rate, 'rate_range').check(hasDecimals(4));
export const money = between(0, LIMITS.money, 'money_range').check(hasDecimals(2));
export const unitsPaid = between(0, LIMITS.quantity, 'quantity_range').check(hasDecimals(4));
export const quantity = unitsPaid.check(z.gt(0, 'must_be_positive'));
export const hoursPaid = between(0, LIMITS.hoursPaid, 'hours_paid_range');
export const weeklyHours = between(0, LIMITS.hoursPerWeek, 'weekly_hours_range');
export const offeredHours = between(0, LIMITS.hoursPerDay, 'offered_hours_range').check(
  z.refine((hours) => Number.isInteger(hours * 4), 'offered_hours_step'),
);
