import type { Schemas } from '../../api/client';
import { getPresetPeriod } from '../../format/periods';
import { toSearchParams, type UrlParams } from '../../hooks/useUrlParams';

export type ReportFilter = Schemas['ReportFilter'];

/** Without a period in the URL the table shows 30 days, so "all time" needs a parameter. */
export function toUrlParams(filter: ReportFilter) {
  return { ...filter, period: filter.from || filter.to ? undefined : 'all' };
}

/** The path of the reports table with `filter` applied. */
export function getReportsPath(filter: ReportFilter): string {
  return `/reports?${toSearchParams(toUrlParams(filter))}`;
}

/** The values are passed on as they are: the server validates them and names an invalid one. */
export function parseReportFilter(params: UrlParams, today: string): ReportFilter {
  const { from, to, period, text } = params;
  // A search covers all time unless a period was chosen, so that a recall misses no machine.
  const isDefaultPeriod = !from && !to && !period && !text;

  return {
    ...(isDefaultPeriod ? getPresetPeriod('last30Days', today) : { from, to }),
    text,
    customerId: params.customerId,
    machineId: params.machineId,
    technicianId: params.technicianId,
    articleId: params.articleId,
    invoiceBatchId: params.invoiceBatchId,
    task: params.task as ReportFilter['task'],
    latestOnly: params.latestOnly === 'true' || undefined,
  };
}

export function hasFilterBesidesPeriod(filter: ReportFilter): boolean {
  return Object.values({ ...filter, from: undefined, to: undefined }).some(Boolean);
}
