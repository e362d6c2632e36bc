// The net-minute rules. Everything here is whole minutes; a span is `{from, to}`, with `to` left out.
import { instantOf, minuteOf, minutesBetween } from './time.js';

const FULL_MEAL_MINUTES = 30;

export const sumOf = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0);

const spanOf = (start, end) => ({ from: minuteOf(start), to: Math.max(minuteOf(start), minuteOf(end)) });

/** An open shift runs until `now`. */
export const shiftSpan = (shift, now) => spanOf(shift.clockIn, shift.clockOut ?? now);

/** A break still open ends with its shift. */
export const breakSpan = (pause, shift, now) => spanOf(pause.start, pause.end ?? shift.clockOut ?? now);

export function sharedSpan(a, b) {
  const span = { from: Math.max(a.from, b.from), to: Math.min(a.to, b.to) };
  return span.from < span.to ? span : null;
}

/** The shift cut into stretches of work, meal and rest. Where breaks overlap, a meal outranks a rest. */
export function stretchesOf(shift, now) {
  const whole = shiftSpan(shift, now);
  const breaks = shift.breaks.map((pause) => ({ type: pause.type, ...breakSpan(pause, shift, now) }));
  const inner = breaks
    .flatMap(({ from, to }) => [from, to])
    .filter((edge) => whole.from < edge && edge < whole.to);
  const edges = Array.from(new Set([whole.from, ...inner, whole.to])).sort((a, b) => a - b);
  return edges.slice(1).map((to, index) => {
    const from = edges[index];
    const covers = (type) =>
      breaks.some((pause) => pause.type === type && pause.from <= from && to <= pause.to);
    return { kind: ['meal', 'rest'].find(covers) ?? 'work', from, to };
  });
}

/** A shift's minutes, leaving out those before `notBefore`. Rest is paid, so only meals are subtracted. */
export function measureShift(shift, now, notBefore = -Infinity) {
  const minutes = { work: 0, meal: 0, rest: 0 };
  for (const { kind, from, to } of stretchesOf(shift, now))
    minutes[kind] += Math.max(0, to - Math.max(from, notBefore));
  const { work, meal, rest } = minutes;
  return { total: work + meal + rest, meal, rest, net: work + rest };
}

export const netMinutesOf = (shift) => (shift.clockOut ? measureShift(shift).net : 0);

export const byClockIn = (a, b) => instantOf(a.clockIn) - instantOf(b.clockIn) || (a.id < b.id ? -1 : 1);

/**
 * The shifts in order, each with the `minutes` that it adds to a total (null if it adds none).
 * Minutes that two shifts share count once, for the earlier one. Open shifts count only if `now` is given.
 */
export function tallyShifts(shifts, now) {
  const tallied = [...shifts].sort(byClockIn).map((shift) => ({ ...shift, minutes: null, overlaps: false }));
  let reach = { to: -Infinity };
  for (const shift of tallied) {
    if (shift.deleted || !(shift.clockOut ?? now)) continue;
    const { from, to } = shiftSpan(shift, now);
    const counted = measureShift(shift, now, reach.to);
    shift.minutes = { ...counted, total: to - from, shared: to - from - counted.total };
    if (shift.minutes.shared > 0) shift.overlaps = reach.shift.overlaps = true;
    if (to > reach.to) reach = { to, shift };
  }
  return tallied;
}

export function totalMinutes(talliedShifts) {
  const total = (kind) => sumOf(talliedShifts, (shift) => shift.minutes?.[kind] ?? 0);
  return { net: total('net'), meal: total('meal'), rest: total('rest') };
}

/** Null while the break is still running. */
export function breakMinutes(pause, shift) {
  const end = pause.end ?? shift.clockOut;
  return end ? Math.max(0, minutesBetween(pause.start, end)) : null;
}

export const isShortMeal = (pause, shift) =>
  pause.type === 'meal' && (breakMinutes(pause, shift) ?? Infinity) < FULL_MEAL_MINUTES;

export const liesOutsideShift = (pause, { clockIn, clockOut }) =>
  minutesBetween(clockIn, pause.start) < 0 ||
  Boolean(clockOut && minutesBetween(pause.end ?? pause.start, clockOut) < 0);
