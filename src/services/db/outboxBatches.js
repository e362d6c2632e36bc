import { IN_LIST } from './records.js';

// Rows are named by id as well as position: SQLite reuses the positions of deleted rows.
const THESE_ROWS = `position <= ? AND id ${IN_LIST}`;
const rowsOf = (batch) => [batch.lastPosition, JSON.stringify(batch.rowIds)];

/** The oldest rows, marked as sent and merged into at most `size` items, one for each record. */
export async function takeBatch(tx, size) {
  // Most records are queued twice, when they start and when they end.
  const rows = await tx.all(
    'SELECT position, id, entity, entityId, op, payload FROM outbox WHERE refusalCode IS NULL ORDER BY position LIMIT ?',
    [size * 2],
  );
  const newest = new Map();
  const batch = { rowIds: [] };
  for (const row of rows) {
    if (!newest.delete(row.entityId) && newest.size === size) break;
    newest.set(row.entityId, row);
    batch.rowIds.push(row.id);
    batch.lastPosition = row.position;
  }
  if (newest.size === 0) return null;
  await tx.run('UPDATE outbox SET sent = 1 WHERE position <= ? AND NOT sent', [batch.lastPosition]);
  return { ...batch, items: Array.from(newest.values()) };
}

/** Clears the rows that were sent, and no others. A refused one stays, unless a newer row has replaced it. */
export async function acknowledgeBatch(tx, batch, results) {
  for (const [index, { status, code, message }] of results.entries()) {
    if (status === 200) continue;
    const { id, entityId } = batch.items[index];
    await tx.run(
      `UPDATE outbox SET refusalCode = ?, lastError = ?, attempts = attempts + 1
       WHERE id = ? AND position = (SELECT max(position) FROM outbox WHERE entityId = ?)`,
      [code, message, id, entityId],
    );
  }
  await tx.run(`DELETE FROM outbox WHERE refusalCode IS NULL AND ${THESE_ROWS}`, rowsOf(batch));
}

export const countFailedAttempt = (tx, batch, lastError) =>
  tx.run(`UPDATE outbox SET attempts = attempts + 1, lastError = ? WHERE ${THESE_ROWS}`, [
    lastError,
    ...rowsOf(batch),
  ]);
