import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export async function openDatabase(name) {
  const database = await openDatabaseAsync(name);
  const statements = new Map();

  // Prepared once, a statement costs one trip to the native thread instead of three.
  async function execute(sql, params = []) {
    if (!statements.has(sql)) statements.set(sql, await database.prepareAsync(sql));
    return statements.get(sql).executeAsync(params);
  }

  return {
    exec: (sql) => database.execAsync(sql),
    run: execute,
    all: async (sql, params) => (await execute(sql, params)).getAllAsync(),
    async close() {
      // Finalizing repeats a statement's last error, which was reported when it happened.
      for (const statement of statements.values()) await statement.finalizeAsync().catch(() => {});
      await database.closeAsync();
    },
  };
}

export const deleteDatabase = (name) => deleteDatabaseAsync(name);
