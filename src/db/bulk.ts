import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Executor } from './database';

// `isAnyOf` and `replaceRows` pass their list as one JSON parameter. That avoids SQLite's limit on parameters
// and the cost of binding each value across the native bridge.

export function isAnyOf(column: SQLiteColumn, values: (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Inserts `rows` in one statement, replacing any row with the same primary or unique key. */
export async function replaceRows<Table extends SQLiteTable>(
  db: Executor,
  table: Table,
  rows: Table['$inferSelect'][],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table));
  const names = sql.raw(columns.map(([, column]) => `"${column.name}"`).join(', '));
  const values = sql.raw(columns.map(([property]) => `item ->> '${property}'`).join(', '));
  // Materialized as JSONB, a row is parsed once and not once per column.
  await db.run(sql`replace into ${table} (${names})
    with items as materialized (select jsonb(value) as item from json_each(${JSON.stringify(rows)}))
    select ${values} from items`);
}

export function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
