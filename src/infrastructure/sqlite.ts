import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqliteService, SqlValue } from '../services/sqlite';

async function executeStatement(database: SQLiteDatabase, sql: string, parameters: SqlValue[]) {
  const statement = await database.prepareAsync(sql);
  let rows: SqlValue[][];
  try {
    // Row objects would merge two columns of one name. Drizzle's own Expo driver makes this call too.
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
    rows = await result.getAllAsync();
  } catch (error) {
    // Finalizing a failed statement rejects too, with a message that hides the original error.
    await statement.finalizeAsync().catch(() => undefined);
    throw error;
  }
  await statement.finalizeAsync();
  return rows;
}

export const sqlite: SqliteService = {
  async openConnection(fileName) {
    const database = await openDatabaseAsync(fileName);
    return {
      executeScript: (sql) => database.execAsync(sql),
      executeStatement: (sql, parameters) => executeStatement(database, sql, parameters),
      close: () => database.closeAsync(),
    };
  },
};
