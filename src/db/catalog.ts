/** The one write path of customers, machines and articles, which keeps the search index current. */
import { eq, or } from 'drizzle-orm';

import type { Article, Customer, Machine } from '../domain/entities';
import { isAnyOf, replaceRows } from './bulk';
import type { Executor } from './database';
import { articles, customers, machines, type OutboxChange } from './schema/user';
import { type SearchEntry, updateSearchIndex } from './searchIndex';

export type CatalogChange = Exclude<OutboxChange, { entity: 'report' }>;

export interface CatalogRows {
  customers: Customer[];
  articles: Article[];
  machines: Machine[];
}

export function groupCatalogRows(changes: OutboxChange[]): CatalogRows {
  return {
    customers: changes.filter((change) => change.entity === 'customer').map(({ row }) => row),
    articles: changes.filter((change) => change.entity === 'article').map(({ row }) => row),
    machines: changes.filter((change) => change.entity === 'machine').map(({ row }) => row),
  };
}

function buildCustomerEntry(customer: Customer): SearchEntry {
  return {
    rowId: customer.id,
    scope: customer.deletedAt ? null : 'customer',
    title: customer.name,
    otherTexts: [customer.contactName, customer.billingRef],
  };
}

function buildArticleEntry(article: Article): SearchEntry {
  const scope = article.archived ? 'archivedArticle' : 'article';
  return {
    rowId: article.id,
    scope: article.deletedAt ? null : scope,
    title: article.name,
    otherTexts: [article.sku],
  };
}

/** A machine is also found by its customer's name, so a changed customer changes its entry. */
async function buildMachineEntries(db: Executor, rows: CatalogRows): Promise<SearchEntry[]> {
  const machineIds = rows.machines.map((machine) => machine.id);
  const customerIds = rows.customers.map((customer) => customer.id);
  const affectedRows = await db
    .select({ machine: machines, customerName: customers.name })
    .from(machines)
    .leftJoin(customers, eq(customers.id, machines.customerId))
    .where(or(isAnyOf(machines.id, machineIds), isAnyOf(machines.customerId, customerIds)));
  return affectedRows.map(({ machine, customerName }) => ({
    rowId: machine.id,
    scope: machine.mergedIntoId ? null : 'machine',
    title: machine.locationLabel,
    otherTexts: [machine.qrCode, customerName],
  }));
}

export async function storeCatalogRows(db: Executor, rows: CatalogRows): Promise<void> {
  await replaceRows(db, customers, rows.customers);
  await replaceRows(db, articles, rows.articles);
  await replaceRows(db, machines, rows.machines);
  await updateSearchIndex(db, [
    ...rows.customers.map(buildCustomerEntry),
    ...rows.articles.map(buildArticleEntry),
    ...(await buildMachineEntries(db, rows)),
  ]);
}
