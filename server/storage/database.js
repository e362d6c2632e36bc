import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import pg from 'pg';
import { migrations } from './migrations.js';

const CACHED_SQL_LENGTH = 100_000;

export const sqliteFileIn = (dataDir) => join(dataDir, 'server.db');

function sqliteDialect(dataDir) {
  mkdirSync(dataDir, { recursive: true });
  const database = new Database(sqliteFileIn(dataDir));
  // An acknowledged push must outlive a power cut, and a deleted account must leave the file.
  database.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON');
  // Kysely prepares every query anew, which is slow.
  const prepare = database.prepare.bind(database);
  const statements = new LRUCache({
    maxSize: CACHED_SQL_LENGTH,
    sizeCalculation: (_, sql) => sql.length,
    memoMethod: (sql) => prepare(sql),
  });
  database.prepare = (sql) => statements.memo(sql);
  return new SqliteDialect({ database });
}

function postgresDialect(connectionString) {
  // Stamps are milliseconds, well inside a JavaScript number.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 30_000 });
  // The pool replaces a dropped connection; without listeners the drop would end the process.
  const report = (error) => console.error(`Lost a PostgreSQL connection (${error.code ?? error.name})`);
  pool.on('error', report).on('connect', (client) => client.on('error', report));
  return new PostgresDialect({ pool });
}

export async function openDatabase({ databaseUrl, dataDir }) {
  const db = new Kysely({ dialect: databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(dataDir) });
  const provider = { getMigrations: async () => migrations({ bytesType: databaseUrl ? 'bytea' : 'blob' }) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
  return db;
}
