import { and, eq, isNull, type SQL } from 'drizzle-orm';

import { RuleError } from '../domain/ruleError';
import { DEPENDENCY_ERROR_CODES } from '../domain/syncErrors';
import { isAnyOf } from './bulk';
import { type CatalogChange, groupCatalogRows, storeCatalogRows } from './catalog';
import type { Executor } from './database';
import { type StoredReport, storeReports } from './reports';
import { outbox, type OutboxChange } from './schema/user';
import type { UserStorage } from './userStorage';

/**
 * Parents precede children. A new machine follows the edited ones: if it takes a code that an edit
 * frees and arrives first, the server merges the two machines.
 */
export const PUSH_ORDER = { customer: 0, article: 1, machine: 2, newMachine: 3, report: 4 };

export interface OutboxEntry {
  sequence: number;
  rowId: string;
  change: OutboxChange;
}

export interface PushOutcome {
  entry: OutboxEntry;
  /** Null when the server accepted the change. */
  errorCode: string | null;
  /** The server's version of a customer, article or machine, when it has one. */
  storedChange?: CatalogChange;
  /** An accepted report with its receive time and audit proof. */
  storedReport?: StoredReport;
}

export async function enqueueChange(db: Executor, change: OutboxChange): Promise<void> {
  const rowId = change.entity === 'report' ? change.row.content.id : change.row.id;
  const isNewMachine = change.entity === 'machine' && change.row.createdAt === change.row.updatedAt;
  const [replaced] = await db
    .delete(outbox)
    .where(eq(outbox.rowId, rowId))
    .returning({ pushOrder: outbox.pushOrder });
  const pushOrder = replaced?.pushOrder ?? PUSH_ORDER[isNewMachine ? 'newMachine' : change.entity];
  await db.insert(outbox).values({ rowId, pushOrder, change });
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

async function listSequences(storage: UserStorage, condition: SQL): Promise<number[]> {
  const rows = await storage.database.read((db) =>
    db
      .select({ sequence: outbox.sequence })
      .from(outbox)
      .where(condition)
      .orderBy(outbox.pushOrder, outbox.sequence),
  );
  return rows.map((row) => row.sequence);
}

export function listPendingSequences(storage: UserStorage): Promise<number[]> {
  return listSequences(storage, isNull(outbox.errorCode));
}

/** The refused entries that may succeed now that other rows have arrived. */
export function listBlockedSequences(storage: UserStorage): Promise<number[]> {
  return listSequences(storage, isAnyOf(outbox.errorCode, DEPENDENCY_ERROR_CODES));
}

export function countPendingEntries(storage: UserStorage): Promise<number> {
  return storage.database.read((db) => db.$count(outbox, isNull(outbox.errorCode)));
}

export function readEntries(storage: UserStorage, sequences: number[]): Promise<OutboxEntry[]> {
  return storage.database.read((db) =>
    db
      .select({ sequence: outbox.sequence, rowId: outbox.rowId, change: outbox.change })
      .from(outbox)
      .where(isAnyOf(outbox.sequence, sequences))
      .orderBy(outbox.pushOrder, outbox.sequence),
  );
}

/** Those of `rowIds` with a local edit that the server has not answered. */
export async function selectPendingRowIds(db: Executor, rowIds: string[]): Promise<Set<string>> {
  const rows = await db
    .select({ rowId: outbox.rowId })
    .from(outbox)
    .where(and(isAnyOf(outbox.rowId, rowIds), isNull(outbox.errorCode)));
  return new Set(rows.map((row) => row.rowId));
}

function hasSequenceOf(outcomes: PushOutcome[]): SQL {
  return isAnyOf(
    outbox.sequence,
    outcomes.map(({ entry }) => entry.sequence),
  );
}

/** Ignores the outcome for a row that was edited while its push was in flight, which stays pending. */
export function applyPushOutcomes(storage: UserStorage, outcomes: PushOutcome[]): Promise<void> {
  return storage.database.write(async (db) => {
    const rows = await db
      .select({ sequence: outbox.sequence })
      .from(outbox)
      .where(hasSequenceOf(outcomes));
    const currentSequences = new Set(rows.map((row) => row.sequence));
    const current = outcomes.filter(({ entry }) => currentSequences.has(entry.sequence));

    await db.delete(outbox).where(hasSequenceOf(current.filter(({ errorCode }) => !errorCode)));
    for (const { entry, errorCode, storedChange } of current.filter(({ errorCode }) => errorCode)) {
      await db
        .update(outbox)
        .set({ errorCode, isReverted: Boolean(storedChange) })
        .where(eq(outbox.sequence, entry.sequence));
    }
    await storeCatalogRows(
      db,
      groupCatalogRows(current.flatMap(({ storedChange }) => storedChange ?? [])),
    );
    await storeReports(
      db,
      current.flatMap(({ storedReport }) => storedReport ?? []),
    );
  });
}
