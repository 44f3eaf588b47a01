import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqliteConnection, SqliteService, SqlValue } from '../services/sqlite';
import { createTaskQueue } from './taskQueue';

export type TableName =
  | 'articles'
  | 'customers'
  | 'downloads'
  | 'drafts'
  | 'key_values'
  | 'login_events'
  | 'machines'
  | 'outbox'
  | 'reports'
  | 'search_suffixes'
  | 'search_terms'
  | 'uploads'
  | 'used_articles';

/** The query builder. It is valid only inside the `read` or `write` callback that received it. */
export type Executor = SqliteRemoteDatabase;

export interface Page {
  limit: number;
}

/** All access goes through one queue, so a callback must not call `read` or `write` itself. */
export interface Database {
  read<Result>(task: (db: Executor) => PromiseLike<Result>): Promise<Result>;
  /** Runs `task` in one transaction. */
  write<Result>(task: (db: Executor) => PromiseLike<Result>): Promise<Result>;
  /** Calls `listener` after each commit that wrote. Returns the unsubscribe function. */
  subscribe(listener: (tableNames: TableName[]) => void): () => void;
  close(): Promise<void>;
}

// An 8 KB page holds three usual reports, where the default 4 KB page holds one.
const CONNECTION_PRAGMAS = `
  pragma page_size = 8192;
  pragma busy_timeout = 5000;
  pragma journal_mode = wal;
  pragma synchronous = full;
  pragma foreign_keys = on;`;

const WRITTEN_TABLE_PATTERN = /^(?:insert into|replace into|update|delete from) "(\w+)"/;

async function runTransaction<Result>(
  connection: SqliteConnection,
  task: () => PromiseLike<Result>,
): Promise<Result> {
  await connection.executeScript('begin immediate');
  try {
    const result = await task();
    await connection.executeScript('commit');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and that second error must not hide the first.
    await connection.executeScript('rollback').catch(() => undefined);
    throw error;
  }
}

async function applyMigrations(connection: SqliteConnection, migrations: string[]): Promise<void> {
  const rows = await connection.executeStatement('pragma user_version', []);
  const version = Number(rows[0]?.[0]);
  if (version > migrations.length) {
    throw new Error(`Database version ${version} exceeds the app's version ${migrations.length}`);
  }
  if (version === migrations.length) return;
  const script = [...migrations.slice(version), `pragma user_version = ${migrations.length};`];
  await runTransaction(connection, () => connection.executeScript(script.join('\n')));
}

function createDatabase(connection: SqliteConnection): Database {
  const enqueue = createTaskQueue();
  const listeners = new Set<(tableNames: TableName[]) => void>();
  const writtenTables = new Set<TableName>();

  const db = drizzle(async (statement, parameters: SqlValue[], method) => {
    const tableName = WRITTEN_TABLE_PATTERN.exec(statement)?.[1];
    if (tableName) writtenTables.add(tableName as TableName);
    const rows = await connection.executeStatement(statement, parameters);
    // For `get`, the driver expects the row itself, or undefined when there is none.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });

  return {
    read: (task) => enqueue(async () => task(db)),
    write: (task) =>
      enqueue(async () => {
        writtenTables.clear();
        const result = await runTransaction(connection, () => task(db));
        if (writtenTables.size > 0) listeners.forEach((listener) => listener([...writtenTables]));
        return result;
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueue(() => connection.close()),
  };
}

/** Opens and migrates the database. A failure leaves the file as it was. */
export async function openDatabase(
  sqlite: SqliteService,
  fileName: string,
  migrations: string[],
): Promise<Database> {
  const connection = await sqlite.openConnection(fileName);
  try {
    await connection.executeScript(CONNECTION_PRAGMAS);
    await applyMigrations(connection, migrations);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return createDatabase(connection);
}
