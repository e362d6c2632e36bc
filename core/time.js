// A punch is an ISO 8601 string that keeps the UTC offset of the phone that made it.
// Durations come from its instant, and what people read comes from its text.

export const MINUTE_MS = 60_000;
export const DAY_MINUTES = 24 * 60;
const DAY_MS = DAY_MINUTES * MINUTE_MS;

export const instantOf = (punch) => Date.parse(punch);

/** Minutes since 1970, cut down, so that the times shown always give the totals shown. */
export const minuteOf = (punch) => Math.floor(instantOf(punch) / MINUTE_MS);

export const minutesBetween = (from, to) => minuteOf(to) - minuteOf(from);

export const dateOf = (punch) => punch.slice(0, 10);

export const wallTimeOf = (punch) => punch.slice(11, 16);

export const laterOf = (a, b) => (instantOf(b) > instantOf(a) ? b : a);

export const twoDigits = (number) => String(number).padStart(2, '0');

/** Minutes east of UTC. */
export function offsetOf(punch) {
  const match = /([+-])(\d\d):(\d\d)$/.exec(punch);
  if (!match) return 0;
  return (match[1] === '-' ? -1 : 1) * (Number(match[2]) * 60 + Number(match[3]));
}

export function offsetText(offset) {
  const size = Math.abs(offset);
  return `${offset < 0 ? '-' : '+'}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
}

export const toPunch = (instant, offset) =>
  new Date(instant + offset * MINUTE_MS).toISOString().slice(0, -1) + offsetText(offset);

/** The `updatedAt` of a write: now, or just after the record's last one when the clock is behind it. */
export function nextUpdatedAt(now, last) {
  if (!last || instantOf(now) > instantOf(last)) return now;
  return toPunch(instantOf(last) + 1, offsetOf(now));
}

/**
 * The punches that a picked date and time can mean: none when daylight saving skips it, two when it
 * repeats it. The phone's zone rules (`offsetAt`) apply only if they agree with the `reference` punch;
 * otherwise the worker has travelled, and the reference's own offset holds.
 */
export function punchesAtWallTime({ date, time }, reference, offsetAt) {
  const wall = Date.parse(`${date}T${time}:00.000Z`);
  const withOffset = (offset) => toPunch(wall - offset * MINUTE_MS, offset);
  const fitsZone = (punch) => offsetAt(instantOf(punch)) === offsetOf(punch);
  if (reference && !fitsZone(reference)) return [withOffset(offsetOf(reference))];
  const offsets = new Set([offsetAt(wall - DAY_MS), offsetAt(wall + DAY_MS)]);
  return Array.from(offsets, withOffset).filter(fitsZone);
}
