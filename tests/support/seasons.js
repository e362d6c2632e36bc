// Generated histories: 180 shifts a season, each with a meal, two rests and two unit entries, with
// random ids, millisecond times and seven-decimal coordinates, which compress as badly as real ones.
import { plusDays } from '../../core/calendar.js';
import { netMinutesOf } from '../../core/minutes.js';
import { MINUTE_MS, toPunch } from '../../core/time.js';
import { seededRandom } from './random.js';
import { JOB_ORDER, PAYSTUB, UNIT_RATE } from './samples.js';
import { LOS_ANGELES } from './testDevice.js';

export const SEASON_DAYS = 180;

const record = (entity, id, fields, updatedAt) => ({ entity, id, ...fields, updatedAt, deleted: false });

export function generateDay(random, date, { jobOrder, unitRates }) {
  const start = Date.parse(`${date}T14:00Z`) + random.below(30 * MINUTE_MS);
  const after = (minutes) => toPunch(Math.floor(start + minutes * MINUTE_MS), LOS_ANGELES(start));
  const near = (degrees) => Number((degrees + random.fraction() / 50).toFixed(7));
  const length = 500 + random.fraction() * 60;
  const shiftId = random.id();
  const breaks = [
    ['rest', 120, 10],
    ['meal', 240, 30],
    ['rest', 380, 10],
  ].map(([type, due, minutes]) => {
    const from = due + random.fraction() * 15;
    const end = after(from + minutes + random.fraction());
    return record('break', random.id(), { shiftId, type, start: after(from), end }, end);
  });
  const unitEntries = unitRates.map(({ id }) => {
    const loggedAt = after(length - random.fraction() * 20);
    return record(
      'unitEntry',
      random.id(),
      { shiftId, unitRateId: id, quantity: 20 + random.below(120), loggedAt },
      loggedAt,
    );
  });
  const times = { clockIn: after(0), clockOut: after(length) };
  const places = { inLat: near(36.6), inLng: near(-121.6), outLat: near(36.6), outLng: near(-121.6) };
  const shift = record(
    'shift',
    shiftId,
    {
      jobOrderId: jobOrder.id,
      ...times,
      ...places,
      status: 'closed',
      netMinutes: netMinutesOf({ ...times, breaks }),
    },
    times.clockOut,
  );
  return { shift, breaks, unitEntries };
}

export const recordsOfDay = ({ shift, breaks, unitEntries }) => [...breaks, ...unitEntries, shift];

/** A season whose last shift was on the day before `nextDay`. */
export function generateSeason(random, nextDay) {
  const startDate = plusDays(nextDay, -SEASON_DAYS);
  const madeAt = `${startDate}T05:00:00.000-07:00`;
  const jobOrder = record(
    'jobOrder',
    random.id(),
    { ...JOB_ORDER, startDate, endDate: plusDays(nextDay, 6) },
    madeAt,
  );
  const unitRates = [UNIT_RATE, { name: 'Packing', unit: 'box', pricePerUnit: 0.175 }].map((rate) =>
    record('unitRate', random.id(), { jobOrderId: jobOrder.id, ...rate }, madeAt),
  );
  const days = Array.from({ length: SEASON_DAYS }, (_, index) =>
    generateDay(random, plusDays(startDate, index), { jobOrder, unitRates }),
  );
  const paystubs = Array.from({ length: Math.floor(SEASON_DAYS / 7) }, (_, week) => {
    const period = {
      periodStart: plusDays(startDate, week * 7),
      periodEnd: plusDays(startDate, week * 7 + 6),
    };
    return record(
      'paystub',
      random.id(),
      { ...PAYSTUB, jobOrderId: jobOrder.id, ...period, hoursPaid: 56, imageRemotePath: null },
      madeAt,
    );
  });
  return {
    jobOrder,
    unitRates,
    days,
    records: [jobOrder, ...unitRates, ...days.flatMap(recordsOfDay), ...paystubs],
  };
}

/** The records of `count` seasons, a year apart, oldest first. */
export function generateHistory(seed, count, today) {
  const random = seededRandom(seed);
  return Array.from(
    { length: count },
    (_, index) => generateSeason(random, plusDays(today, -365 * (count - 1 - index))).records,
  ).flat();
}
