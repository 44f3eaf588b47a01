import { and, eq, isNull, sql } from 'drizzle-orm';

import { uploads } from './schema/user';
import type { UserStorage } from './userStorage';

const IS_PENDING = and(isNull(uploads.uploadedAt), isNull(uploads.errorCode));

/** In the order of sealing, so that reports become synced one after another. */
export async function listPendingKeys(storage: UserStorage): Promise<string[]> {
  const rows = await storage.database.read((db) =>
    db
      .select({ key: uploads.key })
      .from(uploads)
      .where(IS_PENDING)
      .orderBy(sql`rowid`),
  );
  return [...new Set(rows.map((row) => row.key))];
}

export function countPendingUploads(storage: UserStorage): Promise<number> {
  return storage.database.read((db) => db.$count(uploads, IS_PENDING));
}

/** A null `errorCode` records that the server has the file. */
export async function recordUploadOutcome(
  storage: UserStorage,
  key: string,
  errorCode: string | null,
): Promise<void> {
  const uploadedAt = errorCode ? null : storage.getCurrentTime().toISOString();
  await storage.database.write((db) =>
    db
      .update(uploads)
      .set({ uploadedAt, errorCode })
      .where(and(eq(uploads.key, key), isNull(uploads.uploadedAt))),
  );
}
