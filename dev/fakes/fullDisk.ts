import type { SqliteService } from '../../src/services/sqlite';

/** Makes every insert and update fail, as on a full disk, while `isDiskFull` returns true. */
export function addDiskFault(sqlite: SqliteService, isDiskFull: () => boolean): SqliteService {
  return {
    async openConnection(fileName) {
      const connection = await sqlite.openConnection(fileName);
      return {
        ...connection,
        async executeStatement(sql, parameters) {
          if (isDiskFull() && /^(insert|update)/i.test(sql)) throw new Error('SQLITE_FULL');
          return connection.executeStatement(sql, parameters);
        },
      };
    },
  };
}
