import { instantOf } from '../../core/time.js';
import { SERVER_LIMITS } from '../limits.js';
import { imagePaths, removeImages } from './images.js';
import { requireIssued, withNextStamp } from './stamps.js';
import { identityOf, requireUser } from './users.js';

/** What the server decides, whatever the payload says. */
const OWN_FIELDS = {
  user: identityOf,
  jobOrder: (user) => ({ userId: user.id }),
  paystub: () => ({ imageRemotePath: null }),
};

/** One row for each record: its newest version in the push. */
function toRows(records, user, stamp) {
  const rows = new Map();
  records.forEach(({ entity, payload: pushed }, place) => {
    const payload = { ...pushed, ...OWN_FIELDS[entity]?.(user) };
    const updated_at = instantOf(payload.updatedAt);
    const key = entity + payload.id;
    if (rows.get(key)?.updated_at >= updated_at) return;
    rows.set(key, {
      user_id: user.id,
      entity,
      id: payload.id,
      updated_at,
      stamp,
      place,
      payload: JSON.stringify(payload),
    });
  });
  return [...rows.values()];
}

/** The newer `updatedAt` wins and a tie keeps ours, so a replay changes nothing. History is append-only. */
export const storeRecords = (db, caller, records) =>
  withNextStamp(db, caller, async (tx, user, stamp) => {
    if (records.length === 0) return false;
    const stored = await tx
      .insertInto('records')
      .values(toRows(records, user, stamp))
      .onConflict((conflict) =>
        conflict
          .columns(['user_id', 'entity', 'id'])
          .doUpdateSet(({ ref }) => ({
            updated_at: ref('excluded.updated_at'),
            stamp,
            place: ref('excluded.place'),
            payload: ref('excluded.payload'),
          }))
          .whereRef('excluded.updated_at', '>', 'records.updated_at')
          .where('records.entity', '!=', 'editLog'),
      )
      .returning(['entity', 'id', 'payload'])
      .execute();
    const deletedPaystubs = stored.filter(
      (row) => row.entity === 'paystub' && JSON.parse(row.payload).deleted,
    );
    await removeImages(
      tx,
      user.id,
      deletedPaystubs.map((row) => row.id),
    );
    return stored.length > 0;
  });

/** A page of the records changed after `since`. It ends with a whole stamp, so the cursor skips nothing. */
export async function readChanges(db, { userId, seen }, since) {
  const user = await requireUser(db, userId);
  await requireIssued(db, user, seen);
  if (since >= user.last_stamp) return { records: [], cursor: user.last_stamp, more: false };

  const between = (from, to) =>
    db.selectFrom('records').where('user_id', '=', userId).where('stamp', '>', from).where('stamp', '<=', to);
  const lastOfPage = await between(since, user.last_stamp)
    .select('stamp')
    .orderBy('stamp')
    .limit(1)
    .offset(SERVER_LIMITS.pullPageRecords - 1)
    .executeTakeFirst();
  const cursor = lastOfPage?.stamp ?? user.last_stamp;
  const rows = await between(since, cursor)
    .select(['entity', 'id', 'payload'])
    .orderBy('stamp')
    .orderBy('place')
    .execute();
  const paths = await imagePaths(
    db,
    userId,
    rows.filter((row) => row.entity === 'paystub').map((row) => row.id),
  );
  const records = rows.map(({ entity, id, payload }) => ({
    entity,
    payload: {
      ...JSON.parse(payload),
      ...(entity === 'paystub' && { imageRemotePath: paths.get(id) ?? null }),
    },
  }));
  if (cursor === user.last_stamp) return { records, cursor, more: false };
  const { remaining } = await between(cursor, user.last_stamp)
    .select(db.fn.countAll().as('remaining'))
    .executeTakeFirst();
  return { records, cursor, more: true, remaining };
}
