import { clockIn, clockOut, endBreak, startBreak } from '../../core/clock.js';
import { Refusal } from '../../core/refusal.js';
import { openShifts, saveShiftWrites, shiftsAround } from './db/shifts.js';
import { writeContext } from './moment.js';

const BOUNCE_MS = 1000;

export function createClock({ db, device, locator }) {
  let lastTapAt = -Infinity;

  /** Resolves to the shift or break that was saved, or to null for a bounce. */
  async function tap(plan, details) {
    const context = { ...writeContext(device), ...details };
    const tappedAt = device.monotonic();
    if (!details.confirmed && tappedAt - lastTapAt < BOUNCE_MS) return null;
    lastTapAt = tappedAt;
    const saved = await db.write(async (tx) => {
      const [shift] = await openShifts(tx);
      if (details.shiftId && details.shiftId !== shift?.id) throw new Refusal('no_open_shift');
      const writes = plan(shift, context);
      await saveShiftWrites(tx, shift, writes, context);
      return writes[writes.length - 1];
    });
    if (saved.entity === 'shift') locator.locate(saved.id, saved.clockOut ? 'out' : 'in');
    return saved;
  }

  return {
    clockIn: (jobOrderId) => tap(clockIn, { jobOrderId }),
    clockOut: (shiftId) => tap(clockOut, { shiftId }),
    startBreak: (type, shiftId) => tap(startBreak, { type, shiftId }),
    endBreak: (shiftId) => tap(endBreak, { shiftId }),
    /** Ends a long break at the time of the tap that raised the question. */
    confirmBreakEnd: (now, shiftId) => tap(endBreak, { now, shiftId, confirmed: true }),

    /** The one that the Clock drives comes first. */
    openShifts: () => db.read(openShifts),
    shiftsAround: (date) => db.read((tx) => shiftsAround(tx, { from: date, to: date })),
  };
}
