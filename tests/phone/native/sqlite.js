// expo-sqlite's native module, on real SQLite files.
import { rmSync } from 'node:fs';
import Database from 'better-sqlite3';
import { scratchDir } from '../../support/scratch.js';

class NativeDatabase {
  constructor(path) {
    this.connection = new Database(path);
  }
  initAsync = async () => {};
  execAsync = async (sql) => void this.connection.exec(sql);
  prepareAsync = async (statement, sql) => void (statement.prepared = this.connection.prepare(sql));
  closeAsync = async () => void this.connection.close();
}

class NativeStatement {
  async runAsync(_, indexedParams) {
    const { prepared } = this;
    const params = Object.values(indexedParams);
    sqlite.onStatement(prepared.source);
    this.rows = prepared.reader ? prepared.raw().all(params) : [];
    return { ...(!prepared.reader && prepared.run(params)), firstRowValues: this.rows.shift() ?? [] };
  }
  stepAsync = async () => this.rows.shift() ?? null;
  getAllAsync = async () => this.rows.splice(0);
  getColumnNamesAsync = async () => this.prepared.columns().map(({ name }) => name);
  finalizeAsync = async () => {};
}

export const sqlite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: scratchDir(),
  ensureDatabasePathExistsAsync: async () => {},
  deleteDatabaseAsync: async (path) => rmSync(path),
  /** Hears each statement before it runs, and may throw. */
  onStatement: jest.fn(),
};
