import { shiftHistory } from './history.js';
import { breakSpan, liesOutsideShift, sharedSpan } from './minutes.js';

function breaksNeedClipping(shift) {
  const spans = shift.breaks.map((pause) => breakSpan(pause, shift, pause.start));
  return shift.breaks.some(
    (pause, index) =>
      liesOutsideShift(pause, shift) ||
      (shift.clockOut && !pause.end) ||
      spans.slice(0, index).some((span) => sharedSpan(span, spans[index])),
  );
}

/** What a reader must be warned about in a tallied shift. */
export function shiftWarnings(shift) {
  if (shift.deleted) return [];
  return [
    shift.overlaps && 'overlap',
    breaksNeedClipping(shift) && 'clippedBreak',
    shiftHistory(shift).some((entry) => entry.outcome === 'lost') && 'lostPunch',
  ].filter(Boolean);
}

/** When a missed shift was typed in; undefined for one that was punched. */
export const enteredLaterAt = (shift) =>
  shift.editLogs.find((entry) => entry.field === 'clockIn' && !entry.oldValue)?.at;

/** open, closed, edited, enteredLater or deleted. */
export function shiftStanding(shift) {
  if (shift.deleted) return 'deleted';
  return enteredLaterAt(shift) ? 'enteredLater' : shift.status;
}
