import { sql } from 'kysely';

function migration(...statements) {
  const run = async (tx) => {
    for (const statement of statements) await sql.raw(statement).execute(tx);
  };
  // Kysely opens the transaction itself on PostgreSQL, but not on SQLite.
  return { up: (db) => (db.isTransaction ? run(db) : db.transaction().execute(run)) };
}

/** Never edit a released migration: add the next one. */
export const migrations = ({ bytesType }) => ({
  '001': migration(
    // A deleted account keeps its row, without a contact, so that its other phones can be told.
    `CREATE TABLE users (
      id text PRIMARY KEY, contact text UNIQUE, language text NOT NULL,
      created_at bigint NOT NULL, last_stamp bigint NOT NULL DEFAULT 0)`,
    `CREATE TABLE sign_in_codes (
      contact_hash text PRIMARY KEY, code_hash text NOT NULL, language text NOT NULL,
      expires_at bigint NOT NULL, tries integer NOT NULL,
      requests integer NOT NULL, window_ends_at bigint NOT NULL)`,
    `CREATE TABLE refresh_tokens (
      hash text PRIMARY KEY, user_id text NOT NULL REFERENCES users, family text NOT NULL,
      generation integer NOT NULL, expires_at bigint NOT NULL)`,
    'CREATE INDEX refresh_tokens_by_family ON refresh_tokens (family)',
    `CREATE TABLE stamps (
      user_id text NOT NULL REFERENCES users, stamp bigint NOT NULL, PRIMARY KEY (user_id, stamp))`,
    `CREATE TABLE records (
      user_id text NOT NULL REFERENCES users, entity text NOT NULL, id text NOT NULL,
      updated_at bigint NOT NULL, stamp bigint NOT NULL, place integer NOT NULL, payload text NOT NULL,
      PRIMARY KEY (user_id, entity, id))`,
    'CREATE INDEX records_by_stamp ON records (user_id, stamp, place)',
    `CREATE TABLE images (
      user_id text NOT NULL REFERENCES users, paystub_id text NOT NULL, path text NOT NULL,
      type text NOT NULL, bytes ${bytesType} NOT NULL, PRIMARY KEY (user_id, paystub_id))`,
  ),
});
