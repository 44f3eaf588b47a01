import type { Schemas } from '../../api/client';
import { toSearchParams } from '../../hooks/useUrlParams';

export type ReportFilter = Schemas['ReportFilter'];

/** The path of the reports table with `filter` applied. */
export function getReportsPath(filter: ReportFilter): string {
  const isAllTime = !filter.from && !filter.to;
  return `/reports?${toSearchParams({ ...filter, period: isAllTime && 'all' })}`;
}
