/** The outbox and the uploads as the user sees them: one item per unsynced report or edit. */
import { and, desc, eq, sql } from 'drizzle-orm';

import { describeSyncError } from '../domain/syncErrors';
import type { Page } from './database';
import { drafts, outbox, type OutboxChange, reports, uploads } from './schema/user';
import type { UserStorage } from './userStorage';

export interface UnsyncedCounts {
  /** Reports and edits, including those with an error. */
  totalCount: number;
  reportCount: number;
  errorCount: number;
  draftCount: number;
}

export interface SyncQueueItem {
  entity: OutboxChange['entity'];
  id: string;
  title: string;
  state: 'pending' | 'error';
  reason: string | null;
  canDiscard: boolean;
  fileCount: number;
  uploadedFileCount: number;
}

const UNSYNCED_PARTS = sql`
  select row_id, error_code from outbox
  union all
  select report_id, error_code from uploads where uploaded_at is null`;

export const UNSYNCED_ROW_IDS = sql`select row_id from (${UNSYNCED_PARTS})`;

const ITEMS = sql`(select row_id, max(error_code) as error_code from (${UNSYNCED_PARTS}) group by row_id) item`;
const ITEM_ID = sql<string>`item.row_id`;
const ITEM_ERROR_CODE = sql<string | null>`item.error_code`;

export function countUnsynced(storage: UserStorage): Promise<UnsyncedCounts> {
  return storage.database.read(async (db) => {
    const [counts = { totalCount: 0, reportCount: 0, errorCount: 0 }] = await db
      .select({
        totalCount: sql<number>`count(*)`,
        reportCount: sql<number>`count(${reports.id})`,
        errorCount: sql<number>`count(item.error_code)`,
      })
      .from(ITEMS)
      .leftJoin(reports, eq(reports.id, ITEM_ID));
    return { ...counts, draftCount: await db.$count(drafts) };
  });
}

function getChangeTitle(change: OutboxChange): string {
  if (change.entity === 'report') return change.row.content.locationLabel;
  return change.entity === 'machine' ? change.row.locationLabel : change.row.name;
}

/** Items with an error come first. */
export async function listSyncQueue(
  storage: UserStorage,
  { limit }: Page,
): Promise<SyncQueueItem[]> {
  const rows = await storage.database.read((db) =>
    db
      .select({
        id: ITEM_ID,
        errorCode: ITEM_ERROR_CODE,
        change: outbox.change,
        isReverted: outbox.isReverted,
        reportTitle: sql<string>`${reports.content} ->> 'locationLabel'`,
        fileCount: db.$count(uploads, eq(uploads.reportId, ITEM_ID)),
        uploadedFileCount: sql<number>`(select count(uploaded_at) from uploads where report_id = item.row_id)`,
      })
      .from(ITEMS)
      .leftJoin(outbox, eq(outbox.rowId, ITEM_ID))
      .leftJoin(reports, eq(reports.id, ITEM_ID))
      .orderBy(desc(sql`item.error_code is not null`), reports.sealedAt, outbox.sequence)
      .limit(limit),
  );
  return rows.map(({ errorCode, change, isReverted, reportTitle, ...item }) => ({
    ...item,
    entity: change?.entity ?? 'report',
    title: change ? getChangeTitle(change) : reportTitle,
    state: errorCode ? 'error' : 'pending',
    reason: errorCode && describeSyncError(errorCode),
    canDiscard: Boolean(errorCode && isReverted),
  }));
}

/** Why the report or edit with `id` failed to sync, in the user's words. Null when it has not failed. */
export async function readSyncErrorReason(
  storage: UserStorage,
  id: string,
): Promise<string | null> {
  const row = await storage.database.read((db) =>
    db.select({ errorCode: ITEM_ERROR_CODE }).from(ITEMS).where(eq(ITEM_ID, id)).get(),
  );
  return row?.errorCode ? describeSyncError(row.errorCode) : null;
}

export function retrySyncItem(
  storage: UserStorage,
  { id }: Pick<SyncQueueItem, 'id'>,
): Promise<void> {
  return storage.database.write(async (db) => {
    await db.update(outbox).set({ errorCode: null, isReverted: false }).where(eq(outbox.rowId, id));
    await db.update(uploads).set({ errorCode: null }).where(eq(uploads.reportId, id));
  });
}

/** Drops a refused edit that the server's version has replaced. It never drops a report. */
export async function discardSyncItem(
  storage: UserStorage,
  { id }: Pick<SyncQueueItem, 'id'>,
): Promise<void> {
  await storage.database.write((db) =>
    db.delete(outbox).where(and(eq(outbox.rowId, id), eq(outbox.isReverted, true))),
  );
}
