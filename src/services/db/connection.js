import pLimit from 'p-limit';
import { migrate } from './migrations.js';

// A punch that was shown must survive the battery dying a moment later. On iOS that takes `fullfsync` too.
export const SETTINGS = `
  PRAGMA locking_mode = EXCLUSIVE; PRAGMA temp_store = MEMORY;
  PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA fullfsync = ON`;

/**
 * One connection, used by one piece of work at a time: expo-sqlite lets any query join an open
 * transaction. `driver` is `{exec, run, all, close}`.
 */
export async function connect(driver) {
  const inTurn = pLimit(1);
  const listeners = new Set();

  const transact = (work) =>
    inTurn(async () => {
      try {
        await driver.run('BEGIN IMMEDIATE');
        const result = await work(driver);
        await driver.run('COMMIT');
        return result;
      } catch (error) {
        // On a full disk SQLite has already rolled back, and the first error is the one to report.
        await driver.run('ROLLBACK').catch(() => {});
        throw error;
      }
    });

  await driver.exec(SETTINGS);
  await transact(migrate);

  return {
    read: (work) => inTurn(() => work(driver)),
    /** A transaction for bookkeeping that no screen shows. */
    transact,
    /** A transaction that changes records. Once it commits, listeners hear newest first: screens before sync. */
    async write(work, source = 'local') {
      const result = await transact(work);
      for (const listener of Array.from(listeners).reverse()) listener(source);
      return result;
    },
    /** Sync waits on this before each heavy step, so that a tap is saved and shown first. */
    async whenIdle() {
      while (inTurn.activeCount + inTurn.pendingCount > 0) await inTurn(() => {});
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => inTurn(() => driver.close()),
  };
}
