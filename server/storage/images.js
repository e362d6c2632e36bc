import { createHash } from 'node:crypto';
import { Refusal } from '../../core/refusal.js';
import { withNextStamp } from './stamps.js';
import { requireUser } from './users.js';

const ofPaystubs = (userId, ids) => (where) =>
  where.and([where('user_id', '=', userId), where('paystub_id', 'in', ids)]);

export async function storeImage(db, caller, { paystubId, bytes, type }) {
  // The path changes with the photo, which tells other phones that their copy is old.
  const path = `/paystubs/${paystubId}/image?v=${createHash('sha256').update(bytes).digest('hex').slice(0, 16)}`;
  const stamps = await withNextStamp(db, caller, async (tx, user, stamp) => {
    // A new stamp sends the paystub to the other phones; its `updatedAt` stays, so it overrules no correction.
    const paystub = await tx
      .updateTable('records')
      .set({ stamp })
      .where((where) => where.and({ user_id: user.id, entity: 'paystub', id: paystubId }))
      .returning('payload')
      .executeTakeFirst();
    if (!paystub || JSON.parse(paystub.payload).deleted)
      throw new Refusal('not_found', { message: 'Push the paystub before its image.' });
    await tx
      .insertInto('images')
      .values({ user_id: user.id, paystub_id: paystubId, path, type, bytes })
      .onConflict((conflict) =>
        conflict
          .columns(['user_id', 'paystub_id'])
          .doUpdateSet(({ ref }) => ({ path, type, bytes: ref('excluded.bytes') })),
      )
      .execute();
    return true;
  });
  return { path, ...stamps };
}

export async function readImage(db, userId, paystubId) {
  await requireUser(db, userId);
  const image = await db
    .selectFrom('images')
    .select(['type', 'bytes'])
    .where(ofPaystubs(userId, [paystubId]))
    .executeTakeFirst();
  if (!image) throw new Refusal('not_found');
  return image;
}

export async function imagePaths(db, userId, paystubIds) {
  if (paystubIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('images')
    .select(['paystub_id', 'path'])
    .where(ofPaystubs(userId, paystubIds))
    .execute();
  return new Map(rows.map((row) => [row.paystub_id, row.path]));
}

export async function removeImages(tx, userId, paystubIds) {
  if (paystubIds.length > 0) await tx.deleteFrom('images').where(ofPaystubs(userId, paystubIds)).execute();
}
