import { randomUUID } from 'node:crypto';
import { Refusal } from '../../core/refusal.js';

function requireLive(user) {
  // An id that this database never held is from before a restore: signing in again mends that.
  if (!user) throw new Refusal('unauthorized');
  if (!user.contact) throw new Refusal('account_deleted');
  return user;
}

export const requireUser = async (db, userId) =>
  requireLive(await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst());

/** Takes the user's row lock, by an update that changes nothing, since SQLite has no FOR UPDATE. */
export const lockUser = async (tx, userId) =>
  requireLive(
    await tx
      .updateTable('users')
      .set((row) => ({ last_stamp: row.ref('last_stamp') }))
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirst(),
  );

export async function findOrCreateUser(db, { contact, language }) {
  const { id } = await db
    .insertInto('users')
    .values({ id: randomUUID(), contact, language, created_at: Date.now() })
    .onConflict((conflict) => conflict.column('contact').doUpdateSet({ contact }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** The fields of a user record that a phone cannot change. */
export const identityOf = ({ id, contact, created_at }) => ({
  id,
  phone: contact.includes('@') ? null : contact,
  email: contact.includes('@') ? contact : null,
  createdAt: new Date(created_at).toISOString(),
  deleted: false,
});

export async function userRecord(db, userId) {
  const user = await requireUser(db, userId);
  const pushed = await db
    .selectFrom('records')
    .select('payload')
    .where('user_id', '=', userId)
    .where('entity', '=', 'user')
    .executeTakeFirst();
  if (pushed) return JSON.parse(pushed.payload);
  const identity = identityOf(user);
  return { ...identity, language: user.language, locationEnabled: true, updatedAt: identity.createdAt };
}

export const deleteUser = (db, userId) =>
  db.transaction().execute(async (tx) => {
    await lockUser(tx, userId);
    await tx.updateTable('users').set({ contact: null, last_stamp: 0 }).where('id', '=', userId).execute();
    for (const table of ['images', 'records', 'stamps'])
      await tx.deleteFrom(table).where('user_id', '=', userId).execute();
  });
