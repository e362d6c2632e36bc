// What the correction sheet edits. A picked time is `{date, time, offset?}`, with an empty time until
// the worker picks one: the app never suggests a time that it does not know.
import { Refusal } from './refusal.js';
import { dateOf, offsetOf, punchesAtWallTime, wallTimeOf } from './time.js';

const pickedFrom = (punch, date) =>
  punch ? { date: dateOf(punch), time: wallTimeOf(punch), offset: offsetOf(punch) } : { date, time: '' };

export const blankBreak = (date) => ({
  type: 'meal',
  start: pickedFrom(null, date),
  end: pickedFrom(null, date),
});

export const draftOf = (shift, date = dateOf(shift.clockIn)) => ({
  jobOrderId: shift.jobOrderId,
  clockIn: pickedFrom(shift.clockIn, date),
  clockOut: pickedFrom(shift.clockOut, date),
  breaks: shift.breaks.map(({ id, type, start, end }) => ({
    id,
    type,
    start: pickedFrom(start),
    end: pickedFrom(end, dateOf(start)),
  })),
});

/** The punches that a picked time can mean. Empty until it is complete. */
export const meaningsOf = (picked, reference, offsetAt) =>
  picked.date && picked.time ? punchesAtWallTime(picked, reference, offsetAt) : [];

/** The new punch, or undefined if the worker left the time as it was. */
function readPicked(picked, stored, { required, clockIn, offsetAt }) {
  if (!picked.time && !stored && !required) return undefined;
  if (!picked.time || !picked.date) throw new Refusal('time_required');
  const meanings = meaningsOf(picked, stored ?? clockIn, offsetAt);
  if (meanings.length === 0) throw new Refusal('time_skipped', { time: `${picked.date}T${picked.time}` });
  const punch =
    meanings.length === 1 ? meanings[0] : meanings.find((each) => offsetOf(each) === picked.offset);
  if (!punch) throw new Refusal('time_repeated', { time: meanings[0] });
  const isUntouched = stored && [dateOf, wallTimeOf, offsetOf].every((part) => part(stored) === part(punch));
  return isUntouched ? undefined : punch;
}

const ifChanged = (value, stored) => (value === stored ? undefined : value);
const defined = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));

/** What the draft changes in the shift, in the form that a correction takes. */
export function readDraft(draft, shift, { offsetAt, mustClose }) {
  const read = (picked, stored, required) =>
    readPicked(picked, stored, { required, clockIn: shift.clockIn, offsetAt });
  const times = {
    clockIn: read(draft.clockIn, shift.clockIn, true),
    clockOut: read(draft.clockOut, shift.clockOut, mustClose),
  };
  const breaks = draft.breaks.flatMap(({ id, type, start, end, deleted }) => {
    if (deleted) return id ? { id, deleted } : [];
    const stored = shift.breaks.find((pause) => pause.id === id) ?? {};
    const edit = defined({
      type: ifChanged(type, stored.type),
      start: read(start, stored.start, true),
      end: read(end, stored.end, !id),
    });
    return Object.keys(edit).length > 0 ? { id, ...edit } : [];
  });
  return defined({ jobOrderId: ifChanged(draft.jobOrderId, shift.jobOrderId), ...times, breaks });
}
