import { eq } from 'drizzle-orm';

import type { Database, Executor } from './database';
import { keyValues } from './schema/keyValues';

export interface StorageKey<Value> {
  name: string;
  /** Never set. It carries the type of the value. */
  valueType?: Value;
}

export function defineKey<Value>(name: string): StorageKey<Value> {
  return { name };
}

async function selectValue<Value>(db: Executor, key: StorageKey<Value>): Promise<Value | null> {
  const row = await db.select().from(keyValues).where(eq(keyValues.key, key.name)).get();
  return row ? (row.value as Value) : null;
}

export async function storeValue<Value>(
  db: Executor,
  key: StorageKey<Value>,
  value: Value | null,
): Promise<void> {
  await db.delete(keyValues).where(eq(keyValues.key, key.name));
  if (value !== null) await db.insert(keyValues).values({ key: key.name, value });
}

export function readValue<Value>(
  storage: { database: Database },
  key: StorageKey<Value>,
): Promise<Value | null> {
  return storage.database.read((db) => selectValue(db, key));
}

/** A null `value` deletes the key. */
export function writeValue<Value>(
  storage: { database: Database },
  key: StorageKey<Value>,
  value: Value | null,
): Promise<void> {
  return storage.database.write((db) => storeValue(db, key, value));
}
