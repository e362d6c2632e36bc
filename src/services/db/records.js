// In memory a record is its synced fields, plus `entity`, `local` (what never leaves this phone) and
// `held` (a newer version from another phone, kept aside). The other columns exist to be indexed.
import { isOpen } from '../../../core/clock.js';
import { SYNCED_FIELDS } from '../../../core/records.js';
import { dateOf } from '../../../core/time.js';

const COLUMNS = ['id', 'entity', 'parentId', 'day', 'isOpen', 'payload', 'local', 'held'];
const upsert = (source) =>
  `INSERT INTO records (${COLUMNS}) ${source} ON CONFLICT DO UPDATE SET ${COLUMNS.slice(2).map((name) => `${name} = excluded.${name}`)}`;
const PUT_ONE = upsert(`VALUES (${COLUMNS.map(() => '?')})`);
const PUT_MANY = upsert(
  `SELECT ${COLUMNS.map((_, index) => `value ->> ${index}`)} FROM json_each(?) WHERE true`,
);

export const SELECT_RECORDS = 'SELECT entity, payload, local, held FROM records';
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

export const payloadText = (record) => JSON.stringify(record, SYNCED_FIELDS[record.entity]);

const toRow = (record, payload = payloadText(record)) => [
  record.id,
  record.entity,
  record.shiftId ?? record.jobOrderId ?? record.entityId ?? null,
  record.clockIn ? dateOf(record.clockIn) : null,
  Number(isOpen(record)),
  payload,
  JSON.stringify(record.local ?? {}),
  record.held ? payloadText(record.held) : null,
];

const fromRow = ({ entity, payload, local, held }) =>
  Object.assign(JSON.parse(payload), {
    entity,
    local: JSON.parse(local),
    held: held && { ...JSON.parse(held), entity },
  });

/** Stores a record without queueing it. What the worker writes goes through `saveRecord`. */
export const putRecord = (tx, record, payload) => tx.run(PUT_ONE, toRow(record, payload));

export const putRecords = (tx, records) =>
  records.length > 0 && tx.run(PUT_MANY, [JSON.stringify(records.map((record) => toRow(record)))]);

export const queryRecords = async (tx, sql, params) => (await tx.all(sql, params)).map(fromRow);

export const allRecords = (tx) => queryRecords(tx, SELECT_RECORDS);

export const recordsById = (tx, ids) =>
  queryRecords(tx, `${SELECT_RECORDS} WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);

export const recordById = async (tx, id) => (await recordsById(tx, [id]))[0];

export const childRecords = (tx, entity, parentIds) =>
  queryRecords(tx, `${SELECT_RECORDS} WHERE parentId ${IN_LIST} AND entity = ? ORDER BY rowid`, [
    JSON.stringify(parentIds),
    entity,
  ]);

export const allJobOrders = (tx) => queryRecords(tx, `${SELECT_RECORDS} WHERE entity = 'jobOrder'`);

export const live = (records) => records.filter((record) => !record.deleted);

export const livePaystubs = async (tx) =>
  live(await queryRecords(tx, `${SELECT_RECORDS} WHERE entity = 'paystub'`));
