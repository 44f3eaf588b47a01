/**
 * One user's database. It has no foreign keys, because a row's parent may arrive on a later pull
 * page, and no unique machine code, because two phones may register the same code offline.
 */
import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { type Article, ARTICLE_UNITS, type Customer, type Machine } from '../../domain/entities';
import type { AuditProof, Draft, ReportContent } from '../../domain/report';

export { keyValues } from './keyValues';

const catalogColumns = {
  id: text('id').primaryKey(),
  createdAt: text('created_at').notNull(),
  updatedAt: text('updated_at').notNull(),
};

export const customers = sqliteTable('customers', {
  ...catalogColumns,
  name: text('name').notNull(),
  contactName: text('contact_name'),
  phone: text('phone'),
  email: text('email'),
  billingRef: text('billing_ref'),
  notes: text('notes'),
  deletedAt: text('deleted_at'),
});

export const machines = sqliteTable(
  'machines',
  {
    ...catalogColumns,
    qrCode: text('qr_code').notNull(),
    locationLabel: text('location_label').notNull(),
    customerId: text('customer_id').notNull(),
    installedAt: text('installed_at'),
    mergedIntoId: text('merged_into_id'),
  },
  (table) => [
    index('machines_by_code').on(sql`lower(${table.qrCode})`),
    index('machines_by_customer').on(table.customerId, table.locationLabel),
    index('machines_by_merge_target')
      .on(table.mergedIntoId)
      .where(sql`merged_into_id is not null`),
  ],
);

export const articles = sqliteTable('articles', {
  ...catalogColumns,
  name: text('name').notNull(),
  sku: text('sku'),
  unit: text('unit', { enum: ARTICLE_UNITS }).notNull(),
  archived: integer('archived', { mode: 'boolean' }).notNull(),
  deletedAt: text('deleted_at'),
});

/** An inverted index of the words of every listed row. The empty term lists a whole scope. */
export const searchTerms = sqliteTable(
  'search_terms',
  {
    scope: text('scope', { enum: ['customer', 'machine', 'article', 'archivedArticle'] }).notNull(),
    term: text('term').notNull(),
    sortKey: text('sort_key').notNull(),
    rowId: text('row_id').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.rowId, table.term] }),
    index('search_terms_by_term').on(table.scope, table.term, table.sortKey, table.rowId),
  ],
);

/** The suffixes of each distinct word, which map the middle of a word to its `searchTerms`. */
export const searchSuffixes = sqliteTable(
  'search_suffixes',
  { suffix: text('suffix').notNull(), term: text('term').notNull() },
  (table) => [primaryKey({ columns: [table.suffix, table.term] })],
);

export const drafts = sqliteTable('drafts', {
  id: text('id').primaryKey(),
  document: text('document', { mode: 'json' }).$type<Draft>().notNull(),
});

/** Sealed reports. The columns before `contentHash` are derived from `content` for queries. */
export const reports = sqliteTable(
  'reports',
  {
    id: text('id').primaryKey(),
    machineId: text('machine_id').notNull(),
    technicianId: text('technician_id').notNull(),
    correctsReportId: text('corrects_report_id'),
    sealedAt: text('sealed_at').notNull(),
    effectiveAt: text('effective_at').notNull(),
    hasRestock: integer('has_restock', { mode: 'boolean' }).notNull(),
    hasRemoval: integer('has_removal', { mode: 'boolean' }).notNull(),
    contentHash: text('content_hash').notNull(),
    receivedAt: text('received_at'),
    auditProof: text('audit_proof', { mode: 'json' }).$type<AuditProof>(),
    /** As the server reports it. The correction itself may not be on this phone. */
    correctedById: text('corrected_by_id'),
    content: text('content', { mode: 'json' }).$type<ReportContent>().notNull(),
  },
  (table) => [
    index('reports_by_machine').on(table.machineId, table.effectiveAt, table.sealedAt, table.id),
    index('reports_by_technician').on(table.technicianId, table.sealedAt),
    index('reports_by_corrected_report')
      .on(table.correctsReportId)
      .where(sql`corrects_report_id is not null`),
  ],
);

/** The articles that occur in a sealed report on this phone. */
export const usedArticles = sqliteTable('used_articles', {
  articleId: text('article_id').primaryKey(),
});

export type OutboxChange =
  | { entity: 'customer'; row: Customer }
  | { entity: 'article'; row: Article }
  | { entity: 'machine'; row: Machine }
  | { entity: 'report'; row: { content: ReportContent; contentHash: string } };

/**
 * The changes that the server has not accepted, at most one per row. A newer edit replaces the
 * entry under a new `sequence`, so the result of a push in flight does not apply to it.
 */
export const outbox = sqliteTable(
  'outbox',
  {
    sequence: integer('sequence').primaryKey({ autoIncrement: true }),
    rowId: text('row_id').notNull().unique(),
    /** Lower values are pushed first. */
    pushOrder: integer('push_order').notNull(),
    /** Null while the change is pending. */
    errorCode: text('error_code'),
    /** The change was refused, and the server's version has replaced the local row. */
    isReverted: integer('is_reverted', { mode: 'boolean' }).notNull().default(false),
    change: text('change', { mode: 'json' }).$type<OutboxChange>().notNull(),
  },
  (table) => [index('outbox_by_push_order').on(table.errorCode, table.pushOrder)],
);

/** The files of the reports that were sealed on this phone, until they are pruned. */
export const uploads = sqliteTable(
  'uploads',
  {
    reportId: text('report_id').notNull(),
    key: text('key').notNull(),
    uploadedAt: text('uploaded_at'),
    errorCode: text('error_code'),
  },
  (table) => [
    primaryKey({ columns: [table.reportId, table.key] }),
    index('uploads_by_key').on(table.key),
    index('uploads_by_time').on(table.uploadedAt),
  ],
);

/** The files that were fetched for viewing, until they are pruned. */
export const downloads = sqliteTable('downloads', {
  key: text('key').primaryKey(),
  downloadedAt: text('downloaded_at').notNull(),
});
