import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type {
  AuditProof,
  Draft,
  ReportContent,
  ReportState,
  SyncState,
  TaskType,
} from '../domain/report';
import { getEffectiveTime, hasTask } from '../domain/reportRules';
import { replaceRows } from './bulk';
import type { Executor, Page } from './database';
import { reports, usedArticles } from './schema/user';
import type { UserStorage } from './userStorage';

export interface StoredReport {
  content: ReportContent;
  contentHash: string;
  receivedAt: string | null;
  auditProof: AuditProof | null;
  correctedById?: string | null;
}

export interface SealedReport extends StoredReport {
  syncState: SyncState;
  correctedByReportId: string | null;
}

/** A draft or a sealed report as a list shows it. */
export interface ReportSummary {
  id: string;
  machineId: string;
  state: ReportState;
  syncState: SyncState;
  machineCode: string;
  locationLabel: string;
  customerName: string;
  technicianName: string;
  /** `sealedAt`, or `startedAt` for a draft. */
  occurredAt: string;
  taskTypes: TaskType[];
  restockLineCount: number;
  isCorrection: boolean;
  isCorrected: boolean;
}

export const LATEST_VISIT_FIRST = [reports.effectiveAt, reports.sealedAt, reports.id].map(desc);

/** Matches the reports of a machine and of the machines that were merged into it. */
export function isReportOf(machineId: string | SQLiteColumn): SQL {
  return sql`${reports.machineId} in (
    select ${machineId} union all select merged.id from machines merged where merged.merged_into_id = ${machineId})`;
}

/** Derived, so that a report cannot read as synced while its row or any file is still queued. */
const SYNC_STATE = sql<SyncState>`(
  select case when count(error_code) > 0 then 'error' when count(*) > 0 then 'pending' else 'synced' end
  from (
    select error_code from outbox where row_id = reports.id
    union all
    select error_code from uploads where report_id = reports.id and +uploaded_at is null))`;

const CORRECTED_BY_REPORT_ID = sql<string | null>`coalesce(reports.corrected_by_id, (
  select correction.id from reports correction where correction.corrects_report_id = reports.id
  order by correction.effective_at desc limit 1))`;

export function selectReports(db: Executor, condition: SQL | undefined) {
  return db
    .select({
      content: reports.content,
      contentHash: reports.contentHash,
      receivedAt: reports.receivedAt,
      auditProof: reports.auditProof,
      syncState: SYNC_STATE,
      correctedByReportId: CORRECTED_BY_REPORT_ID,
    })
    .from(reports)
    .where(condition);
}

export async function selectReport(db: Executor, id: string): Promise<SealedReport | null> {
  return (await selectReports(db, eq(reports.id, id)).get()) ?? null;
}

export async function selectLastRestock(
  db: Executor,
  machineId: string,
): Promise<ReportContent | null> {
  const row = await db
    .select({ content: reports.content })
    .from(reports)
    .where(and(isReportOf(machineId), eq(reports.hasRestock, true)))
    .orderBy(...LATEST_VISIT_FIRST)
    .limit(1)
    .get();
  return row?.content ?? null;
}

export async function storeReports(db: Executor, storedReports: StoredReport[]): Promise<void> {
  const rows = storedReports.map(
    ({ content, contentHash, receivedAt, auditProof, correctedById = null }) => ({
      id: content.id,
      machineId: content.machineId,
      technicianId: content.technicianId,
      correctsReportId: content.correctsReportId,
      sealedAt: content.sealedAt,
      effectiveAt: getEffectiveTime(content.sealedAt, receivedAt),
      hasRestock: content.restockLines.length > 0,
      hasRemoval: hasTask(content, 'removal'),
      contentHash,
      receivedAt,
      auditProof,
      correctedById,
      content,
    }),
  );
  const articleIds = new Set(
    rows.flatMap(({ content }) => content.restockLines.map((line) => line.articleId)),
  );
  await replaceRows(db, reports, rows);
  await replaceRows(
    db,
    usedArticles,
    Array.from(articleIds, (articleId) => ({ articleId })),
  );
}

function summarizeBody(body: Draft | ReportContent) {
  const { id, machineId, machineCode, locationLabel, customerName, technicianName } = body;
  return {
    id,
    machineId,
    machineCode,
    locationLabel,
    customerName,
    technicianName,
    taskTypes: body.tasks.map((task) => task.type),
    restockLineCount: body.restockLines.length,
    isCorrection: body.correctsReportId !== null,
  };
}

export function summarizeDraft(draft: Draft): ReportSummary {
  return {
    ...summarizeBody(draft),
    state: draft.state,
    syncState: 'local',
    occurredAt: draft.startedAt,
    isCorrected: false,
  };
}

export function summarizeReport(report: SealedReport): ReportSummary {
  return {
    ...summarizeBody(report.content),
    state: 'sealed',
    syncState: report.syncState,
    occurredAt: report.content.sealedAt,
    isCorrected: report.correctedByReportId !== null,
  };
}

export function readReport(storage: UserStorage, id: string): Promise<SealedReport | null> {
  return storage.database.read((db) => selectReport(db, id));
}

/** The user's sealed reports, newest first. */
export async function listOwnReports(
  storage: UserStorage,
  { limit }: Page,
): Promise<ReportSummary[]> {
  const rows = await storage.database.read((db) =>
    selectReports(db, eq(reports.technicianId, storage.user.id))
      .orderBy(desc(reports.sealedAt))
      .limit(limit),
  );
  return rows.map(summarizeReport);
}
