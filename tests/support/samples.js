import { randomUUID } from 'node:crypto';

/** A punch in Los Angeles in the summer of 2026: at('08:00'), or at('07-15 08:00:44'). */
export function at(text) {
  const [time, day = '07-14'] = text.split(' ').reverse();
  return `2026-${day}T${time.padEnd(8, ':00')}.000-07:00`;
}

export const JOB_ORDER = {
  employerLabel: 'Sunrise Farms',
  orderNumber: 'H-300-1',
  activity: 'Strawberries',
  startDate: '2026-03-01',
  endDate: '2026-11-30',
  hourlyRate: 15,
  defaultOfferedHoursPerDay: 8,
  guaranteedHoursPerWeek: 35,
  active: true,
};

export const UNIT_RATE = { name: 'Picking', unit: 'bucket', pricePerUnit: 0.5 };

export const PAYSTUB = {
  periodStart: '2026-07-06',
  periodEnd: '2026-07-12',
  hoursPaid: 36,
  unitsPaid: null,
  gross: 540,
  deductions: 40,
  net: 500,
};

export const sampleUser = () => ({
  id: randomUUID(),
  phone: null,
  email: 'worker@example.org',
  language: 'en',
  locationEnabled: true,
  createdAt: at('05:00'),
  updatedAt: at('05:00'),
  deleted: false,
});

const FIELDS = {
  jobOrder: JOB_ORDER,
  paystub: { ...PAYSTUB, jobOrderId: randomUUID(), imageRemotePath: null },
  shift: {
    jobOrderId: randomUUID(),
    clockIn: at('08:00'),
    clockOut: at('16:00'),
    inLat: null,
    inLng: null,
    outLat: null,
    outLng: null,
    status: 'closed',
    netMinutes: 480,
  },
};

export const toItem = ({ entity, ...payload }) => ({
  entity,
  entityId: payload.id,
  op: payload.deleted ? 'delete' : 'upsert',
  payload,
});

/** An item for a push. */
export const item = (entity, fields) =>
  toItem({ entity, id: randomUUID(), ...FIELDS[entity], updatedAt: at('16:00'), deleted: false, ...fields });

export const newEmail = () => `${randomUUID()}@example.org`;
