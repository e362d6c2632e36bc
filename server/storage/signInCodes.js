// Counts live in the database and change in single statements, so limits hold across server processes.
import { createHmac, randomInt } from 'node:crypto';
import { Refusal } from '../../core/refusal.js';
import { SERVER_LIMITS } from '../limits.js';

const keyedHash = (secret, ...parts) =>
  createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');

export async function issueCode(db, { secret, contact, language }) {
  const now = Date.now();
  const { max, timeWindow } = SERVER_LIMITS.codesPerContact;
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const contact_hash = keyedHash(secret, contact);
  const fresh = {
    code_hash: keyedHash(secret, contact, code),
    language,
    expires_at: now + SERVER_LIMITS.codeLifeMs,
    tries: 0,
    window_ends_at: now + timeWindow,
  };
  await db.deleteFrom('sign_in_codes').where('window_ends_at', '<=', now).execute();
  const issued = await db
    .insertInto('sign_in_codes')
    .values({ contact_hash, ...fresh, requests: 1 })
    .onConflict((conflict) =>
      conflict
        .column('contact_hash')
        .doUpdateSet((row) => ({ ...fresh, requests: row('sign_in_codes.requests', '+', 1) }))
        .where('sign_in_codes.requests', '<', max),
    )
    .returning('requests')
    .executeTakeFirst();
  if (issued) return code;
  const last = await db
    .selectFrom('sign_in_codes')
    .select('window_ends_at')
    .where('contact_hash', '=', contact_hash)
    .executeTakeFirst();
  throw new Refusal('rate_limited', { retryAfterMs: (last?.window_ends_at ?? now) - now });
}

/** Spends one try, and the code itself if it is right. Gives the language that it was asked for in. */
export async function redeemCode(db, { secret, contact, code }) {
  const contactHash = keyedHash(secret, contact);
  const pending = await db
    .updateTable('sign_in_codes')
    .set((row) => ({ tries: row('tries', '+', 1) }))
    .where('contact_hash', '=', contactHash)
    .where('expires_at', '>', Date.now())
    .returning('tries')
    .executeTakeFirst();
  if (!pending) throw new Refusal('code_expired');
  if (pending.tries > SERVER_LIMITS.triesPerCode) throw new Refusal('too_many_tries');
  const spent = await db
    .deleteFrom('sign_in_codes')
    .where('contact_hash', '=', contactHash)
    .where('code_hash', '=', keyedHash(secret, contact, code))
    .returning('language')
    .executeTakeFirst();
  if (!spent) throw new Refusal('wrong_code');
  return spent.language;
}
