import { useDateFormat } from '../../format/useDateFormat';
import { toSearchParams, useUrlParams } from '../../hooks/useUrlParams';
import {
  getReportsPath,
  parseReportFilter,
  type ReportFilter,
  toUrlParams,
} from '../reports/reportFilter';

/** The period and customer that every insight shares. They live in the URL. */
export function useInsightFilter() {
  const [params, updateParams] = useUrlParams();
  const { today } = useDateFormat();
  const { from, to, customerId } = parseReportFilter(params, today);
  const filter = {
    from: from ?? undefined,
    to: to ?? undefined,
    customerId: customerId ?? undefined,
  };

  return {
    filter,
    page: Number(params.page ?? 1),
    /** The query string that carries the filter to another Insights page. */
    search: toSearchParams({ ...params, page: undefined }).toString(),
    setFilter: (changes: Partial<typeof filter>) =>
      updateParams(toUrlParams({ ...filter, ...changes })),
    setPage: (page: number) => updateParams({ page }),
    /** The path of the reports that a figure counts. */
    getDrillDownPath: (figure: ReportFilter) =>
      getReportsPath({ ...filter, latestOnly: true, ...figure }),
  };
}
