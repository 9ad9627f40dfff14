import sqlite from 'node-sqlite3-wasm';

/** Returns a real SQLite connection with the async methods of expo-sqlite's `SQLiteDatabase`. */
export function createSqliteConnection(path = ':memory:') {
  const connection = new sqlite.Database(path);
  return {
    execAsync: async (sql) => connection.exec(sql),
    runAsync: async (sql, parameters) => {
      const { changes, lastInsertRowid } = connection.run(sql, parameters);
      return { changes, lastInsertRowId: lastInsertRowid };
    },
    getAllAsync: async (sql, parameters) => connection.all(sql, parameters),
    getFirstAsync: async (sql, parameters) => connection.get(sql, parameters),
    closeAsync: async () => connection.close(),
  };
}
