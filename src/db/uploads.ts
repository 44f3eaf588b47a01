import { and, isNull, sql } from 'drizzle-orm';

import { isAnyOf } from './bulk';
import { uploads } from './schema/user';
import type { UserStorage } from './userStorage';

export interface UploadOutcome {
  key: string;
  /** Null when the server has the file. */
  errorCode: string | null;
}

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

export function recordUploadOutcomes(
  storage: UserStorage,
  outcomes: UploadOutcome[],
): Promise<void> {
  const now = storage.getCurrentTime().toISOString();
  return storage.database.write(async (db) => {
    for (const errorCode of new Set(outcomes.map((outcome) => outcome.errorCode))) {
      const keys = outcomes
        .filter((outcome) => outcome.errorCode === errorCode)
        .map(({ key }) => key);
      await db
        .update(uploads)
        .set({ uploadedAt: errorCode ? null : now, errorCode })
        .where(and(isAnyOf(uploads.key, keys), isNull(uploads.uploadedAt)));
    }
  });
}
