// Adds one location fix to a punch that is already saved.
import { amendUnsentItem, saveDetail } from './db/outbox.js';
import { putRecord, recordById } from './db/records.js';

const FIX_TIMEOUT_MS = 10_000;
// A prompt left unanswered, or a phone put to sleep, must not pin a later place on the punch.
const STALE_AFTER_MS = 60_000;

const toCentimetres = (degrees) => Number(degrees.toFixed(7));

export function createLocator({ db, device, preferences, userId }) {
  async function isPermitted() {
    const { locationDenied } = preferences.getState();
    if (await device.location.permit({ mayAsk: !locationDenied })) return true;
    if (!locationDenied) await preferences.save({ locationDenied: true });
    return false;
  }

  function fixInTime() {
    let timer;
    const timeout = new Promise((resolve) => (timer = device.setTimeout(resolve, FIX_TIMEOUT_MS)));
    return Promise.race([device.location.fix(), timeout]).finally(() => device.clearTimeout(timer));
  }

  async function patch(tx, shiftId, side, { latitude, longitude }) {
    const stored = await recordById(tx, shiftId);
    if (side === 'out' && !stored.clockOut) return;
    const shift = {
      ...stored,
      [`${side}Lat`]: toCentimetres(latitude),
      [`${side}Lng`]: toCentimetres(longitude),
    };
    // With a version held aside, the coordinates go out with the worker's answer to it.
    if (shift.held || (await amendUnsentItem(tx, shift))) await putRecord(tx, shift);
    else await saveDetail(tx, shift, device);
  }

  async function locate(shiftId, side) {
    const punchedAt = device.now();
    const user = await db.read((tx) => recordById(tx, userId));
    if (!user.locationEnabled || !(await isPermitted())) return;
    const fix = await fixInTime();
    if (fix && device.now() - punchedAt < STALE_AFTER_MS)
      await db.write((tx) => patch(tx, shiftId, side, fix));
  }

  // Whatever goes wrong, the outcome is the same: the punch stands, without coordinates.
  return { locate: (shiftId, side) => locate(shiftId, side).catch(() => {}) };
}
