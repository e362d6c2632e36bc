import { Refusal } from '../../../core/refusal.js';

// Long enough for a page that is being reloaded to let go.
const LOCK_WAIT_MS = 2000;

export const serverAddress = window.location.origin;

// expo-sqlite's web storage holds six files, and the open database needs one for its journal.
export const accountLimit = 5;

let claimed = false;

/** Claims the database for this tab until it closes, and caches the app for use offline. */
export async function prepare() {
  claimed ||= await new Promise((resolve) => {
    const holdForGood = () => new Promise(() => resolve(true));
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, holdForGood)
      .catch(() => resolve(false));
  });
  if (!claimed) throw new Refusal('open_in_another_tab');
  navigator.serviceWorker.register('/sw.js').catch(() => {});
  navigator.storage.persist();
}
