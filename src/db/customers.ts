import { and, eq, getTableColumns, isNull, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { type Customer, stampEdit } from '../domain/entities';
import { RuleError } from '../domain/ruleError';
import { type CustomerInput, customerSchema, parseInput } from '../domain/schemas';
import { isAnyOf } from './bulk';
import type { Executor } from './database';
import { editCatalog } from './outbox';
import { customers, machines } from './schema/user';
import { type SearchRequest, searchRows } from './searchIndex';
import type { UserStorage } from './userStorage';

export interface CustomerSummary extends Customer {
  machineCount: number;
}

const NAMED_MACHINE_COUNT = 5;

export function isMachineOf(customerId: string | SQLiteColumn): SQL | undefined {
  return and(eq(machines.customerId, customerId), isNull(machines.mergedIntoId));
}

/** Includes a deleted customer. */
export async function selectCustomer(db: Executor, id: string): Promise<Customer | null> {
  return (await db.select().from(customers).where(eq(customers.id, id)).get()) ?? null;
}

export async function readCustomer(storage: UserStorage, id: string): Promise<Customer | null> {
  const customer = await storage.database.read((db) => selectCustomer(db, id));
  return customer?.deletedAt ? null : customer;
}

export function searchCustomers(
  storage: UserStorage,
  request: SearchRequest,
): Promise<CustomerSummary[]> {
  return storage.database.read((db) =>
    searchRows(db, 'customer', request, (ids) =>
      db
        .select({
          ...getTableColumns(customers),
          machineCount: db.$count(machines, isMachineOf(customers.id)),
        })
        .from(customers)
        .where(isAnyOf(customers.id, ids)),
    ),
  );
}

/** Creates a customer, or edits the one with `id`. Resolves to its id. */
export function saveCustomer(
  storage: UserStorage,
  input: CustomerInput,
  id = storage.createUuid(),
): Promise<string> {
  return editCatalog(storage, async (db) => {
    const stamp = stampEdit(id, await selectCustomer(db, id), storage.getCurrentTime());
    return {
      entity: 'customer',
      row: { ...parseInput(customerSchema, input), ...stamp, deletedAt: null },
    };
  });
}

async function findDeletionProblem(db: Executor, customerId: string): Promise<string | null> {
  const rows = await db
    .select()
    .from(machines)
    .where(isMachineOf(customerId))
    .orderBy(machines.qrCode);
  if (rows.length === 0) return null;
  const lines = rows
    .slice(0, NAMED_MACHINE_COUNT)
    .map((machine) => `• ${machine.qrCode} (${machine.locationLabel})`);
  if (rows.length > lines.length) lines.push(`and ${rows.length - lines.length} more`);
  return `Move this customer's machines to another customer first:\n\n${lines.join('\n')}`;
}

/** Why the customer cannot be deleted, in the user's words, or null. */
export function readCustomerDeletionProblem(
  storage: UserStorage,
  id: string,
): Promise<string | null> {
  return storage.database.read((db) => findDeletionProblem(db, id));
}

export async function deleteCustomer(storage: UserStorage, id: string): Promise<void> {
  await editCatalog(storage, async (db) => {
    const customer = await selectCustomer(db, id);
    if (!customer) throw new RuleError('This customer no longer exists');
    const problem = await findDeletionProblem(db, id);
    if (problem) throw new RuleError(problem);
    const stamp = stampEdit(id, customer, storage.getCurrentTime());
    return { entity: 'customer', row: { ...customer, ...stamp, deletedAt: stamp.updatedAt } };
  });
}
