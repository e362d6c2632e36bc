// The shape of every record that syncs. Each is checked by itself, never against another record.
import * as z from 'zod/mini';
import * as field from './fields.js';
import { toCents } from './money.js';
import { DAY_MINUTES, minutesBetween } from './time.js';

const orNull = (schema) => z._default(z.nullable(schema), null);
const rule = (path, code, holds) => z.refine(holds, { path: [path], error: code });
const record = (shape) =>
  z.object({ id: field.id, ...shape, updatedAt: field.dateTime, deleted: field.flag });

export const datesInOrder = (start, end) =>
  rule(end, 'end_before_start', (value) => value[start] <= value[end]);

export const paystubAddsUp = rule(
  'net',
  'net_mismatch',
  ({ gross, deductions, net }) => Math.abs(toCents(gross) - toCents(deductions) - toCents(net)) <= 1,
);

/** The code of the length rule that a closed shift breaks, if any. */
export function shiftLengthFault({ clockIn, clockOut }) {
  if (!clockOut) return null;
  const minutes = minutesBetween(clockIn, clockOut);
  if (minutes < 1) return 'shift_too_short';
  return minutes > DAY_MINUTES ? 'shift_too_long' : null;
}

export const recordSchemas = {
  user: record({
    phone: orNull(field.shortText),
    email: orNull(field.note),
    language: field.language,
    locationEnabled: field.flag,
    createdAt: field.dateTime,
  }),
  jobOrder: record({
    userId: orNull(field.id),
    employerLabel: field.label,
    orderNumber: field.shortText,
    activity: field.shortText,
    startDate: field.date,
    endDate: field.date,
    hourlyRate: field.rate,
    defaultOfferedHoursPerDay: field.offeredHours,
    guaranteedHoursPerWeek: orNull(field.weeklyHours),
    active: field.flag,
  }).check(datesInOrder('startDate', 'endDate')),
  unitRate: record({ jobOrderId: field.id, name: field.label, unit: field.label, pricePerUnit: field.rate }),
  shift: record({
    jobOrderId: field.id,
    clockIn: field.dateTime,
    clockOut: orNull(field.dateTime),
    inLat: orNull(field.latitude),
    inLng: orNull(field.longitude),
    outLat: orNull(field.latitude),
    outLng: orNull(field.longitude),
    status: field.oneOf('open', 'closed', 'edited'),
    netMinutes: field.netMinutes,
  }).check(
    rule('status', 'status_mismatch', (shift) => (shift.status === 'open') === !shift.clockOut),
    ...['shift_too_short', 'shift_too_long'].map((code) =>
      rule('clockOut', code, (shift) => shiftLengthFault(shift) !== code),
    ),
  ),
  break: record({
    shiftId: field.id,
    type: field.oneOf('meal', 'rest'),
    start: field.dateTime,
    end: orNull(field.dateTime),
  }).check(rule('end', 'end_before_start', ({ start, end }) => !end || minutesBetween(start, end) >= 0)),
  unitEntry: record({
    shiftId: field.id,
    unitRateId: field.id,
    quantity: field.quantity,
    loggedAt: field.dateTime,
  }),
  offeredDay: record({
    jobOrderId: field.id,
    date: field.date,
    offeredHours: field.offeredHours,
    isOverride: field.flag,
    note: orNull(field.note),
  }),
  editLog: record({
    entityId: field.id,
    field: field.label,
    oldValue: orNull(field.note),
    newValue: orNull(field.note),
    reason: field.reason,
    at: field.dateTime,
  }),
  paystub: record({
    jobOrderId: field.id,
    periodStart: field.date,
    periodEnd: field.date,
    hoursPaid: field.hoursPaid,
    unitsPaid: orNull(field.unitsPaid),
    gross: field.money,
    deductions: field.money,
    net: field.money,
    imageRemotePath: orNull(field.note),
  }).check(datesInOrder('periodStart', 'periodEnd'), paystubAddsUp),
};

export const ENTITIES = Object.keys(recordSchemas);

/** The fields of each entity that travel between phone and server. */
export const SYNCED_FIELDS = Object.fromEntries(
  ENTITIES.map((entity) => [entity, Object.keys(recordSchemas[entity].shape)]),
);
