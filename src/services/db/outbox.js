import { versionAfter } from '../../../core/history.js';
import { IN_LIST, payloadText, putRecord } from './records.js';

/** The one way that the worker's changes are stored: the record and its outbox item, together. */
export async function saveRecord(tx, record, { now, newId }) {
  const saved = {
    ...record,
    updatedAt: record.entity === 'editLog' ? record.updatedAt : versionAfter(record, now),
    held: null,
  };
  const payload = payloadText(saved);
  await putRecord(tx, saved, payload);
  await tx.run('INSERT INTO outbox (id, entity, entityId, op, payload) VALUES (?, ?, ?, ?, ?)', [
    newId(),
    saved.entity,
    saved.id,
    saved.deleted ? 'delete' : 'upsert',
    payload,
  ]);
}

export async function saveRecords(tx, records, context) {
  for (const record of records) await saveRecord(tx, record, context);
}

/** Saves a detail just 1 ms above the record's last version, so that it overrules nobody's later change. */
export const saveDetail = (tx, record, { newId }) => saveRecord(tx, record, { now: record.updatedAt, newId });

/** Rewrites the record's newest item if it was never sent. Says whether it did. */
export async function amendUnsentItem(tx, record) {
  const { changes } = await tx.run(
    'UPDATE outbox SET payload = ? WHERE NOT sent AND position = (SELECT max(position) FROM outbox WHERE entityId = ?)',
    [payloadText(record), record.id],
  );
  return changes > 0;
}

export const dropItemsOf = (tx, records) =>
  tx.run(`DELETE FROM outbox WHERE entityId ${IN_LIST}`, [JSON.stringify(records.map(({ id }) => id))]);

export async function countItems(tx) {
  const [{ total, refused }] = await tx.all(
    'SELECT (SELECT count(*) FROM outbox) AS total, (SELECT count(*) FROM outbox WHERE refusalCode IS NOT NULL) AS refused',
  );
  return { pending: total - refused, refused };
}

export async function refusedItems(tx) {
  const rows = await tx.all(
    'SELECT id, entity, payload, refusalCode, lastError FROM outbox WHERE refusalCode IS NOT NULL',
  );
  return rows.map((row) => ({ ...row, payload: JSON.parse(row.payload) }));
}

/**
 * Queues every record again at the version it has, held versions too. History goes first, as it does
 * in every write. The items count as sent, since the server may already have those versions.
 */
export async function queueEverything(tx) {
  await tx.run('DELETE FROM outbox');
  await tx.run(
    `INSERT INTO outbox (id, entity, entityId, op, payload, sent)
     SELECT id, entity, id, iif(coalesce(held, payload) ->> 'deleted', 'delete', 'upsert'), coalesce(held, payload), 1
     FROM records ORDER BY entity != 'editLog', rowid`,
  );
}
