import { readBookmarks, setBookmarks } from '../db/bookmarks.js';
import { writeContext } from '../moment.js';
import { mergePage } from './merge.js';

/** Downloads what changed. Each page commits together with its cursor. */
export async function pullChanges({ db, api, device }, onProgress) {
  for (let received = 0, more = true; more;) {
    const { cursor, seen } = await db.read(readBookmarks);
    const page = await api.pull(cursor, seen);
    if (page.records.length > 0 || page.cursor !== cursor) {
      await db.whenIdle();
      await db.write(async (tx) => {
        await mergePage(tx, page.records, writeContext(device));
        await setBookmarks(tx, {
          cursor: page.cursor,
          seen: Math.max((await readBookmarks(tx)).seen, page.cursor),
        });
      }, 'server');
    }
    received += page.records.length;
    more = page.more;
    if (more) onProgress({ received, total: received + (page.remaining ?? 0) });
  }
}
