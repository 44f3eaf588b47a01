/** The lifetime of files in the media directory. A file lives while a draft, upload or download names it. */
import { subDays } from 'date-fns';
import { and, lt, sql } from 'drizzle-orm';

import { hashBytes } from '../domain/hashing';
import { MAX_FILE_BYTES } from '../domain/limits';
import { listFileKeys } from '../domain/report';
import { RuleError } from '../domain/ruleError';
import { isAnyOf, replaceRows } from './bulk';
import { downloads, drafts, uploads } from './schema/user';
import { UNSYNCED_ROW_IDS } from './syncQueue';
import type { UserStorage } from './userStorage';

const RETENTION_DAYS = 30;

/** Stores `bytes` under the key of their hash, and resolves to the hash. Call it inside a file task. */
export async function storeFile(
  storage: UserStorage,
  bytes: Uint8Array,
  getKey: (file: { sha256: string }) => string,
): Promise<string> {
  if (bytes.length === 0 || bytes.length > MAX_FILE_BYTES)
    throw new RuleError("This picture can't be saved. Try again.");
  const sha256 = await hashBytes(bytes);
  await storage.media.writeFile(getKey({ sha256 }), bytes);
  return sha256;
}

/** Deletes those of `keys` that nothing refers to. Call it inside a file task. */
export async function deleteUnreferencedFiles(storage: UserStorage, keys: string[]): Promise<void> {
  const referencedKeys = await storage.database.read(async (db) => {
    const draftRows = await db.select().from(drafts);
    const fileRows = await db
      .select({ key: uploads.key })
      .from(uploads)
      .where(isAnyOf(uploads.key, keys))
      .union(db.select({ key: downloads.key }).from(downloads).where(isAnyOf(downloads.key, keys)));
    return new Set([
      ...draftRows.flatMap(({ document }) => listFileKeys(document)),
      ...fileRows.map(({ key }) => key),
    ]);
  });
  for (const key of keys) {
    if (!referencedKeys.has(key)) await storage.media.deleteFile(key);
  }
}

export function storeDownloadedFile(
  storage: UserStorage,
  key: string,
  bytes: Uint8Array,
): Promise<void> {
  const downloadedAt = storage.getCurrentTime().toISOString();
  return storage.enqueueFileTask(async () => {
    await storage.media.writeFile(key, bytes);
    await storage.database.write((db) => replaceRows(db, downloads, [{ key, downloadedAt }]));
  });
}

/** Deletes orphans, and the files that the server has held for 30 days unless their report is unsynced. */
export function pruneFiles(storage: UserStorage): Promise<void> {
  const cutoff = subDays(storage.getCurrentTime(), RETENTION_DAYS).toISOString();
  return storage.enqueueFileTask(async () => {
    await storage.database.write(async (db) => {
      await db.delete(downloads).where(lt(downloads.downloadedAt, cutoff));
      await db
        .delete(uploads)
        .where(
          and(
            lt(uploads.uploadedAt, cutoff),
            sql`${uploads.reportId} not in (${UNSYNCED_ROW_IDS})`,
          ),
        );
    });
    await deleteUnreferencedFiles(storage, await storage.media.listFileNames());
  });
}
