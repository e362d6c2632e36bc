// Decides when to sync, and keeps the status that the badge shows.
import { createStore } from 'zustand/vanilla';
import { LIMITS } from '../../../core/limits.js';
import { readBookmarks, setBookmarks } from '../db/bookmarks.js';
import { countItems } from '../db/outbox.js';
import { punchNow } from '../moment.js';
import { pullChanges } from './pull.js';
import { pushOutbox } from './push.js';
import { resendEverything } from './resend.js';
import { createUploader } from './uploads.js';

const BACKOFF_MS = [5_000, 30_000, 120_000, 600_000];
const LONGEST_WAIT_MS = 86_400_000;
const POLL_MS = 30_000;
// Lets the screen show a tap before the work of sending it starts.
const AFTER_WRITE_MS = 250;
const SMALLEST_BATCH = 25;
const PAUSES = { 401: 'signIn', 410: 'accountDeleted' };

export async function startSyncWorker(parts) {
  const { db, api, device } = parts;
  const { lastSyncedAt } = await db.read(readBookmarks);
  const counts = await db.read(countItems);
  const status = createStore(() => ({
    ...counts,
    lastSyncedAt,
    connected: false,
    expired: api.isExpired(),
    syncing: false,
    download: null,
    failure: null,
    pause: null,
  }));
  const uploadPhotos = createUploader(parts);
  let timer, running, uploading;
  let wantedAgain = false;
  let inForeground = true;
  let stopped = false;
  let failures = 0;
  let batchSize = LIMITS.pushItems;

  const maySync = () => !stopped && status.getState().connected && !status.getState().pause;
  const showFailure = (error) =>
    status.setState({ failure: error.name === 'ApiError' ? error.code : 'save_failed' });
  const recount = () => db.read(countItems).then(status.setState, showFailure);

  function syncAfter(delay) {
    device.clearTimeout(timer);
    if (!stopped) timer = device.setTimeout(syncNow, delay);
  }

  async function exchange() {
    const upToDate = await pushOutbox(parts, batchSize, recount);
    if (!upToDate) await pullChanges(parts, (download) => status.setState({ download }));
    const synced = { lastSyncedAt: punchNow(device) };
    await db.transact((tx) => setBookmarks(tx, synced));
    status.setState({ ...synced, failure: null });
  }

  /** Resolves to the wait before a retry, if one is due. */
  async function attempt() {
    try {
      await exchange().catch(async (error) => {
        if (error.code !== 'server_restored') throw error;
        await db.write(resendEverything, 'server');
        await exchange();
      });
      failures = 0;
      batchSize = LIMITS.pushItems;
      uploading = uploadPhotos(maySync).catch(showFailure);
    } catch (error) {
      if (PAUSES[error.status]) return status.setState({ pause: PAUSES[error.status], failure: null });
      showFailure(error);
      // A link too slow for a full batch may still carry a smaller one.
      if (error.code === 'timeout') batchSize = Math.max(SMALLEST_BATCH, Math.ceil(batchSize / 2));
      const backoff = BACKOFF_MS[Math.min(failures++, BACKOFF_MS.length - 1)];
      return Math.min(Math.max(backoff, error.retryAfterMs ?? 0), LONGEST_WAIT_MS);
    }
  }

  async function run() {
    let retryMs;
    do {
      wantedAgain = false;
      status.setState({ syncing: maySync() });
      retryMs = maySync() ? await attempt() : undefined;
      await recount();
    } while (wantedAgain);
    running = undefined;
    status.setState({ syncing: false, download: null, expired: api.isExpired() });
    if (retryMs) syncAfter(retryMs);
    else if (status.getState().pending > 0) syncAfter(AFTER_WRITE_MS);
    else if (inForeground) syncAfter(POLL_MS);
  }

  /** Syncs at once, skipping any backoff. One sync runs at a time. */
  function syncNow() {
    device.clearTimeout(timer);
    if (running) wantedAgain = true;
    else if (maySync()) running = run();
    return running;
  }

  const subscriptions = [
    db.subscribe(async (source) => {
      await recount();
      if (source === 'local' && !running && failures === 0 && maySync() && status.getState().pending > 0)
        syncAfter(AFTER_WRITE_MS);
    }),
    device.watchConnection((connected) => {
      if (connected === status.getState().connected) return;
      status.setState({ connected });
      syncNow();
    }),
    device.watchForeground((active) => {
      inForeground = active;
      status.setState({ expired: api.isExpired() });
      if (active) syncNow();
      else if (status.getState().pending === 0) device.clearTimeout(timer);
    }),
  ];

  return {
    status,
    syncNow,
    /** Resolves once the running sync and its uploads have ended. */
    idle: () => Promise.resolve(running).then(() => uploading),
    resume() {
      status.setState({ pause: null, expired: api.isExpired() });
      return syncNow();
    },
    stop() {
      stopped = true;
      device.clearTimeout(timer);
      subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    },
  };
}
