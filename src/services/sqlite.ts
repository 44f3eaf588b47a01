export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and resolves to its rows, each an array in column order. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface SqliteService {
  openConnection(fileName: string): Promise<SqliteConnection>;
}
