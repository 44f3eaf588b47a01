import { mkdirSync } from 'node:fs';
import path from 'node:path';

import BetterSqlite from 'better-sqlite3';

import type { SqliteService, SqlValue } from '../../src/services/sqlite';

export function createNodeSqliteService(directory: string): SqliteService {
  return {
    async openConnection(fileName) {
      mkdirSync(directory, { recursive: true });
      const database = new BetterSqlite(path.join(directory, fileName));
      return {
        async executeScript(sql) {
          database.exec(sql);
        },
        async executeStatement(sql, parameters) {
          const statement = database.prepare<[SqlValue[]], SqlValue[]>(sql);
          if (statement.reader) return statement.raw().all(parameters);
          statement.run(parameters);
          return [];
        },
        async close() {
          database.close();
        },
      };
    },
  };
}
