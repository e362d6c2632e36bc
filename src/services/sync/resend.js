import { setBookmarks } from '../db/bookmarks.js';
import { queueEverything } from '../db/outbox.js';
import { queueAllPhotos } from './uploads.js';

/** For a server that has lost records: send all that this phone has, and download from the start. */
export async function resendEverything(tx) {
  await queueEverything(tx);
  await queueAllPhotos(tx);
  await setBookmarks(tx, { cursor: 0, seen: 0 });
}
