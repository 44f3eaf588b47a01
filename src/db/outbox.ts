import { eq, isNull } from 'drizzle-orm';

import { RuleError } from '../domain/ruleError';
import { isAnyOf } from './bulk';
import { type CatalogChange, groupCatalogRows, storeCatalogRows } from './catalog';
import type { Executor } from './database';
import { outbox, type OutboxChange } from './schema/user';
import type { UserStorage } from './userStorage';

export const ENTITY_ORDER = { customer: 0, article: 1, machine: 2, report: 3 };

export interface OutboxEntry {
  sequence: number;
  rowId: string;
  change: OutboxChange;
}

export interface PushOutcome {
  entry: OutboxEntry;
  /** Null when the server accepted the change. */
  errorCode: string | null;
  /** The server's version of the row, when it has one. */
  storedChange: CatalogChange | null;
}

export function getRowId(change: OutboxChange): string {
  return change.entity === 'report' ? change.row.content.id : change.row.id;
}

export async function enqueueChange(db: Executor, change: OutboxChange): Promise<void> {
  const rowId = getRowId(change);
  await db.delete(outbox).where(eq(outbox.rowId, rowId));
  await db.insert(outbox).values({ rowId, entityOrder: ENTITY_ORDER[change.entity], change });
}

/** Stores and queues the change that `buildChange` returns, in one transaction. Resolves to the row's id. */
export function editCatalog(
  storage: UserStorage,
  buildChange: (db: Executor) => Promise<CatalogChange>,
): Promise<string> {
  return storage.database.write(async (db) => {
    if (storage.user.role !== 'admin') throw new RuleError('Only an admin can change this');
    const change = await buildChange(db);
    await storeCatalogRows(db, groupCatalogRows([change]));
    await enqueueChange(db, change);
    return change.row.id;
  });
}

export function listPendingEntries(storage: UserStorage, limit: number): Promise<OutboxEntry[]> {
  return storage.database.read((db) =>
    db
      .select({ sequence: outbox.sequence, rowId: outbox.rowId, change: outbox.change })
      .from(outbox)
      .where(isNull(outbox.errorCode))
      .orderBy(outbox.entityOrder, outbox.sequence)
      .limit(limit),
  );
}

export function countPendingEntries(storage: UserStorage): Promise<number> {
  return storage.database.read((db) => db.$count(outbox, isNull(outbox.errorCode)));
}

/** Makes the changes that were refused with `errorCode` pending again. */
export function requeueEntries(storage: UserStorage, errorCode: string): Promise<void> {
  const isRefused = eq(outbox.errorCode, errorCode);
  return storage.database.write(async (db) => {
    if (await db.$count(outbox, isRefused))
      await db.update(outbox).set({ errorCode: null }).where(isRefused);
  });
}

/** Ignores the outcome for a row that was edited while its push was in flight, which stays pending. */
export function applyPushOutcomes(storage: UserStorage, outcomes: PushOutcome[]): Promise<void> {
  const listSequences = (subset: PushOutcome[]) => subset.map(({ entry }) => entry.sequence);
  return storage.database.write(async (db) => {
    const rows = await db
      .select({ sequence: outbox.sequence })
      .from(outbox)
      .where(isAnyOf(outbox.sequence, listSequences(outcomes)));
    const currentSequences = new Set(rows.map((row) => row.sequence));
    const current = outcomes.filter(({ entry }) => currentSequences.has(entry.sequence));

    const accepted = current.filter(({ errorCode }) => errorCode === null);
    await db.delete(outbox).where(isAnyOf(outbox.sequence, listSequences(accepted)));
    for (const { entry, errorCode, storedChange } of current) {
      if (errorCode === null) continue;
      await db
        .update(outbox)
        .set({ errorCode, isReverted: storedChange !== null })
        .where(eq(outbox.sequence, entry.sequence));
    }
    await storeCatalogRows(
      db,
      groupCatalogRows(current.flatMap(({ storedChange }) => storedChange ?? [])),
    );
  });
}
