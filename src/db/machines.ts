import { and, eq, getTableColumns, inArray, isNull, ne, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { type Machine, stampEdit } from '../domain/entities';
import { RuleError } from '../domain/ruleError';
import { type MachineInput, machineSchema, parseInput } from '../domain/schemas';
import { isAnyOf } from './bulk';
import { isMachineOf, selectCustomer } from './customers';
import type { Executor, Page } from './database';
import { editCatalog } from './outbox';
import { isReportOf, LATEST_VISIT_FIRST } from './reports';
import { customers, machines, reports } from './schema/user';
import { type SearchRequest, searchRows } from './searchIndex';
import type { UserStorage } from './userStorage';

export interface MachineSummary extends Machine {
  /** Null until the customer has been pulled. */
  customerName: string | null;
  lastServiceAt: string | null;
  /** The last service had a removal task. */
  isRemoved: boolean;
}

function hasCode(code: string): SQL {
  return sql`lower(${machines.qrCode}) = ${code.toLowerCase()}`;
}

function selectSummaries(db: Executor, condition: SQL | undefined) {
  const lastService = alias(reports, 'last_service');
  const lastServiceId = db
    .select({ id: reports.id })
    .from(reports)
    .where(isReportOf(machines.id))
    .orderBy(...LATEST_VISIT_FIRST)
    .limit(1);
  return db
    .select({
      ...getTableColumns(machines),
      customerName: customers.name,
      lastServiceAt: lastService.effectiveAt,
      isRemoved: sql`coalesce(${lastService.hasRemoval}, 0)`.mapWith(Boolean),
    })
    .from(machines)
    .leftJoin(customers, eq(customers.id, machines.customerId))
    .leftJoin(lastService, inArray(lastService.id, lastServiceId))
    .where(condition);
}

/** Resolves a merged machine to the one that it was merged into, once that has been pulled. */
export async function selectMachine(db: Executor, id: string): Promise<Machine | null> {
  const selectRow = (rowId: string) =>
    db.select().from(machines).where(eq(machines.id, rowId)).get();
  const machine = await selectRow(id);
  const mergeTarget = machine?.mergedIntoId ? await selectRow(machine.mergedIntoId) : undefined;
  return mergeTarget ?? machine ?? null;
}

export async function selectMachineSummary(
  db: Executor,
  id: string,
): Promise<MachineSummary | null> {
  const machine = await selectMachine(db, id);
  return (machine && (await selectSummaries(db, eq(machines.id, machine.id)).get())) ?? null;
}

export function readMachine(storage: UserStorage, id: string): Promise<MachineSummary | null> {
  return storage.database.read((db) => selectMachineSummary(db, id));
}

/** Matches `code` without regard to case. */
export function findMachineByCode(storage: UserStorage, code: string): Promise<Machine | null> {
  return storage.database.read(async (db) => {
    const candidates = await db
      .select({ id: machines.id })
      .from(machines)
      .where(hasCode(code))
      .orderBy(machines.createdAt);
    for (const { id } of candidates) {
      const machine = await selectMachine(db, id);
      // A merged row keeps its old code after the machine has been given a new one.
      if (machine?.qrCode.toLowerCase() === code.toLowerCase()) return machine;
    }
    return null;
  });
}

export function searchMachines(
  storage: UserStorage,
  request: SearchRequest,
): Promise<MachineSummary[]> {
  return storage.database.read((db) =>
    searchRows(db, 'machine', request, (ids) => selectSummaries(db, isAnyOf(machines.id, ids))),
  );
}

export function listCustomerMachines(
  storage: UserStorage,
  customerId: string,
  { limit }: Page,
): Promise<MachineSummary[]> {
  return storage.database.read((db) =>
    selectSummaries(db, isMachineOf(customerId)).orderBy(machines.locationLabel).limit(limit),
  );
}

export async function hasMachines(storage: UserStorage): Promise<boolean> {
  const rows = await storage.database.read((db) =>
    db.select({ id: machines.id }).from(machines).limit(1),
  );
  return rows.length > 0;
}

async function assertCodeIsFree(db: Executor, code: string, machineId: string): Promise<void> {
  const other = await db
    .select()
    .from(machines)
    .where(and(hasCode(code), isNull(machines.mergedIntoId), ne(machines.id, machineId)))
    .get();
  if (other)
    throw new RuleError(`The machine at ${other.locationLabel} already has this code`, 'qrCode');
}

/** Registers a machine, or edits the one with `id`. Resolves to its id. */
export function saveMachine(
  storage: UserStorage,
  input: MachineInput,
  id = storage.createUuid(),
): Promise<string> {
  return editCatalog(storage, async (db) => {
    const fields = parseInput(machineSchema, input);
    const previous = await selectMachine(db, id);
    const stamp = stampEdit(previous?.id ?? id, previous, storage.getCurrentTime());
    if (fields.qrCode !== previous?.qrCode) await assertCodeIsFree(db, fields.qrCode, stamp.id);
    if (!(await selectCustomer(db, fields.customerId)))
      throw new RuleError('Choose a customer', 'customerId');
    return {
      entity: 'machine',
      row: { ...fields, ...stamp, mergedIntoId: previous?.mergedIntoId ?? null },
    };
  });
}
