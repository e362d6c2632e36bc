import Database from 'better-sqlite3';

/** The phone's SQLite driver, on better-sqlite3. `beforeStatement(sql)` may throw, to inject a fault. */
export function sqliteDriver(file, beforeStatement = () => {}) {
  const database = new Database(file);
  const statements = new Map();
  const call =
    (method) =>
    async (sql, params = []) => {
      beforeStatement(sql);
      if (!statements.has(sql)) statements.set(sql, database.prepare(sql));
      return statements.get(sql)[method](params);
    };
  return {
    database,
    exec: async (sql) => void database.exec(sql),
    run: call('run'),
    all: call('all'),
    close: async () => void database.close(),
  };
}
