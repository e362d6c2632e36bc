// A stamp numbers one change to one user's records. It is the sync cursor.
import { Refusal } from '../../core/refusal.js';
import { lockUser } from './users.js';

/** A stamp that this database never issued shows that it was restored from a backup. */
export async function requireIssued(db, user, seen) {
  if (seen === 0 || seen === user.last_stamp) return;
  const issued = await db
    .selectFrom('stamps')
    .select('stamp')
    .where('user_id', '=', user.id)
    .where('stamp', '=', seen)
    .executeTakeFirst();
  if (!issued) throw new Refusal('server_restored');
}

/**
 * Runs `change(tx, user, stamp)` under the user's row lock, so that stamps commit in the order they
 * were taken. The stamp is issued only if `change` says that it changed something.
 */
export const withNextStamp = (db, { userId, seen }, change) =>
  db.transaction().execute(async (tx) => {
    const user = await lockUser(tx, userId);
    await requireIssued(tx, user, seen);
    const before = user.last_stamp;
    const stamp = Math.max(before + 1, Date.now());
    if (!(await change(tx, user, stamp))) return { before, after: before };
    await tx.updateTable('users').set({ last_stamp: stamp }).where('id', '=', userId).execute();
    await tx.insertInto('stamps').values({ user_id: userId, stamp }).execute();
    return { before, after: stamp };
  });
