import { endOfDay, startOfDay } from 'date-fns';
import { and, between, desc, eq, notBetween, sql } from 'drizzle-orm';

import { selectAllDrafts } from './drafts';
import { type ReportSummary, selectReports, summarizeDraft, summarizeReport } from './reports';
import { reports } from './schema/user';
import { UNSYNCED_ROW_IDS } from './syncQueue';
import type { UserStorage } from './userStorage';

/** The sync view lists the rest. */
const MAX_EARLIER_UNSYNCED_COUNT = 50;

export interface Home {
  todayReports: ReportSummary[];
  /** Drafts and unsynced reports of other days. */
  earlierReports: ReportSummary[];
  sealedTodayCount: number;
  restockLineTodayCount: number;
  draftCount: number;
}

export function readHome(storage: UserStorage): Promise<Home> {
  const now = storage.getCurrentTime();
  const [dayStart, dayEnd] = [startOfDay(now).toISOString(), endOfDay(now).toISOString()];
  const isToday = ({ occurredAt }: ReportSummary) => occurredAt >= dayStart && occurredAt <= dayEnd;

  return storage.database.read(async (db) => {
    const drafts = await selectAllDrafts(db);
    const sealedToday = await selectReports(
      db,
      and(eq(reports.technicianId, storage.user.id), between(reports.sealedAt, dayStart, dayEnd)),
    );
    const earlierUnsynced = await selectReports(
      db,
      and(
        sql`${reports.id} in (${UNSYNCED_ROW_IDS})`,
        notBetween(reports.sealedAt, dayStart, dayEnd),
      ),
    )
      .orderBy(desc(reports.sealedAt))
      .limit(MAX_EARLIER_UNSYNCED_COUNT);

    const summaries = [
      ...drafts.map(summarizeDraft),
      ...[...sealedToday, ...earlierUnsynced].map(summarizeReport),
    ];
    summaries.sort((first, second) => Date.parse(second.occurredAt) - Date.parse(first.occurredAt));
    const countedReports = sealedToday.filter((report) => !report.correctedByReportId);
    return {
      todayReports: summaries.filter(isToday),
      earlierReports: summaries.filter((summary) => !isToday(summary)),
      sealedTodayCount: countedReports.length,
      restockLineTodayCount: countedReports.flatMap(({ content }) => content.restockLines).length,
      draftCount: drafts.length,
    };
  });
}
