import { dateOf, toPunch } from '../../core/time.js';

export function punchNow(device) {
  const instant = device.now();
  return toPunch(instant, device.offsetAt(instant));
}

export const today = (device) => dateOf(punchNow(device));

/** What the rules need from outside to plan a write. */
export const writeContext = (device) => ({ now: punchNow(device), newId: device.newId });
