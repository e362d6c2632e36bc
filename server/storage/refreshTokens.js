// One sign-in is a family of tokens, and each refresh adds a generation to it.
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { Refusal } from '../../core/refusal.js';
import { SERVER_LIMITS } from '../limits.js';
import { lockUser } from './users.js';

const hashOf = (token) => createHash('sha256').update(token).digest('base64url');

const findToken = (db, token) =>
  db
    .selectFrom('refresh_tokens')
    .selectAll()
    .where('hash', '=', hashOf(token))
    .where('expires_at', '>', Date.now())
    .executeTakeFirst();

export async function issueRefreshToken(db, { user_id, family = randomUUID(), generation = 0 }) {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('refresh_tokens')
    .values({
      hash: hashOf(token),
      user_id,
      family,
      generation,
      expires_at: Date.now() + SERVER_LIMITS.refreshTokenMs,
    })
    .execute();
  return token;
}

/** A token works until a successor is used, so an answer lost on the way signs no one out. */
export const rotateRefreshToken = (db, token) =>
  db.transaction().execute(async (tx) => {
    const used = await findToken(tx, token);
    if (!used) throw new Refusal('unauthorized');
    await lockUser(tx, used.user_id);
    await tx
      .deleteFrom('refresh_tokens')
      .where('family', '=', used.family)
      .where('generation', '<=', used.generation)
      .where('hash', '!=', used.hash)
      .execute();
    return {
      userId: used.user_id,
      refreshToken: await issueRefreshToken(tx, { ...used, generation: used.generation + 1 }),
    };
  });

export async function revokeRefreshToken(db, token) {
  const found = await findToken(db, token);
  if (found) await db.deleteFrom('refresh_tokens').where('family', '=', found.family).execute();
}
