import { readBookmarks, setBookmarks } from '../db/bookmarks.js';
import { acknowledgeBatch, countFailedAttempt, takeBatch } from '../db/outboxBatches.js';

const REQUEST_REFUSED = [400, 413, 422];

const toItem = ({ entity, entityId, op, payload }) => ({
  entity,
  entityId,
  op,
  payload: JSON.parse(payload),
});

/** Sends the outbox in order. Resolves to true if the last answer shows that there is nothing to pull. */
export async function pushOutbox({ db, api }, batchSize, onProgress) {
  let size = batchSize;
  let upToDate = false;
  for (let batch; (batch = await db.transact((tx) => takeBatch(tx, size)));) {
    const { cursor, seen } = await db.read(readBookmarks);
    let answer;
    try {
      answer = await api.push(batch.items.map(toItem), seen, db.whenIdle);
    } catch (error) {
      if (!REQUEST_REFUSED.includes(error.status)) {
        await db.transact((tx) => countFailedAttempt(tx, batch, error.message));
        throw error;
      }
      if (batch.items.length > 1) {
        size = Math.ceil(batch.items.length / 2);
        continue;
      }
      answer = { results: [{ status: 422, code: error.code, message: error.message }] };
      size = batchSize;
    }
    // If nobody else wrote since our cursor, the only news is our own push: step over it.
    upToDate = answer.before === cursor;
    await db.whenIdle();
    await db.transact(async (tx) => {
      await acknowledgeBatch(tx, batch, answer.results);
      if (answer.after)
        await setBookmarks(tx, { seen: answer.after, cursor: upToDate ? answer.after : cursor });
    });
    await onProgress();
    await db.whenIdle();
  }
  return upToDate;
}
