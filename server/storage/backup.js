import { existsSync, mkdirSync, renameSync } from 'node:fs';
import { resolve } from 'node:path';
import Database from 'better-sqlite3';
import { dataDirOf } from '../config.js';
import { sqliteFileIn } from './database.js';

function liveFile(env) {
  if (env.DATABASE_URL)
    throw new Error('DATABASE_URL is set. Back up PostgreSQL with pg_dump, and restore it with pg_restore.');
  return sqliteFileIn(dataDirOf(env));
}

function openChecked(file) {
  try {
    const database = new Database(file, { fileMustExist: true });
    database.prepare('SELECT 1 FROM users, records, stamps');
    if (database.pragma('quick_check', { simple: true }) !== 'ok') throw new Error('it is damaged');
    return database;
  } catch (cause) {
    throw new Error(`${file} is not a usable Offline Shift Clock database: ${cause.message}`, { cause });
  }
}

function copyTo(database, file) {
  database.prepare('VACUUM INTO ?').run(file);
  database.close();
}

export function backUp(env, file) {
  if (existsSync(file)) throw new Error(`${file} already exists. Name a new file.`);
  copyTo(openChecked(liveFile(env)), file);
  return `Backed up to ${file}`;
}

export function restore(env, file) {
  const live = liveFile(env);
  if (resolve(file) === live) throw new Error(`${file} is the live database, not a backup.`);
  const backup = openChecked(file);
  const aside = `${live}.replaced-${Date.now()}`;
  const parts = ['', '-wal', '-shm'].filter((suffix) => existsSync(live + suffix));
  mkdirSync(dataDirOf(env), { recursive: true });
  for (const suffix of parts) renameSync(live + suffix, aside + suffix);
  copyTo(backup, live);
  return `Restored from ${file}${parts.length > 0 ? `; the database it replaced is now ${aside}` : ''}`;
}
