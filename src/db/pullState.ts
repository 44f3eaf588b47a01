import { sql } from 'drizzle-orm';

import { isAnyOf, splitIntoChunks } from './bulk';
import { type CatalogChange, type CatalogRows, storeCatalogRows } from './catalog';
import type { Executor } from './database';
import { defineKey, storeValue } from './keyValues';
import { PUSH_ORDER, selectPendingRowIds } from './outbox';
import { type StoredReport, storeReports } from './reports';
import { articles, customers, machines, outbox, uploads } from './schema/user';
import type { UserStorage } from './userStorage';

export interface PullPosition {
  syncEpoch: string;
  /** Absent before the first page of an epoch. */
  cursor?: string;
}

export interface PulledPage extends CatalogRows, Required<PullPosition> {
  reports: StoredReport[];
}

export const PULL_POSITION = defineKey<PullPosition>('pullPosition');

const INSERT_CHUNK_SIZE = 1000;

/** Stores a page together with its cursor. A row with a pending local edit is left as it is. */
export function storePulledPage(storage: UserStorage, page: PulledPage): Promise<void> {
  const rowIds = [...page.customers, ...page.articles, ...page.machines].map((row) => row.id);
  return storage.database.write(async (db) => {
    const pendingRowIds = await selectPendingRowIds(db, rowIds);
    const isReplaceable = (row: { id: string }) => !pendingRowIds.has(row.id);
    await storeCatalogRows(db, {
      customers: page.customers.filter(isReplaceable),
      articles: page.articles.filter(isReplaceable),
      machines: page.machines.filter(isReplaceable),
    });
    await storeReports(db, page.reports);
    await storeValue(db, PULL_POSITION, { syncEpoch: page.syncEpoch, cursor: page.cursor });
  });
}

/** Every row, since one that the office made after the backup now exists only on phones. */
async function requeueCatalog(db: Executor): Promise<void> {
  const changes: CatalogChange[] = [
    ...(await db.select().from(customers)).map((row) => ({ entity: 'customer' as const, row })),
    ...(await db.select().from(articles)).map((row) => ({ entity: 'article' as const, row })),
    // Nulls sort first, so a merge target precedes the machines that were merged into it.
    ...(await db.select().from(machines).orderBy(machines.mergedIntoId)).map((row) => ({
      entity: 'machine' as const,
      row,
    })),
  ];
  const entries = changes.map((change) => ({
    rowId: change.row.id,
    pushOrder: PUSH_ORDER[change.entity],
    change,
  }));
  for (const chunk of splitIntoChunks(entries, INSERT_CHUNK_SIZE)) {
    await db.insert(outbox).values(chunk).onConflictDoNothing();
  }
}

async function requeueReports(db: Executor, technicianId: string): Promise<void> {
  await db.run(sql`insert into ${outbox} (row_id, push_order, change)
    select id, ${PUSH_ORDER.report}, json_object(
      'entity', 'report', 'row', json_object('content', json(content), 'contentHash', content_hash))
    from reports where technician_id = ${technicianId} order by sealed_at
    on conflict do nothing`);
}

/** After a server restore: resets the cursor and queues again all that this user may push. */
export async function adoptSyncEpoch(storage: UserStorage, syncEpoch: string): Promise<void> {
  const fileNames = await storage.media.listFileNames();
  await storage.database.write(async (db) => {
    if (storage.user.role === 'admin') await requeueCatalog(db);
    await requeueReports(db, storage.user.id);
    await db.update(uploads).set({ uploadedAt: null }).where(isAnyOf(uploads.key, fileNames));
    await storeValue(db, PULL_POSITION, { syncEpoch });
  });
}
