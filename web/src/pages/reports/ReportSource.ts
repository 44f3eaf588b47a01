import { createContext, use } from 'react';
import type { To } from 'react-router';

/** Where reports are read from: the admin's session, or a share link. */
export interface ReportSource {
  basePath: '/api/office' | '/api/shared';
  headers?: Record<string, string>;
  /** `search` is the table's query string, which the way back restores. */
  getReportPath: (reportId: string, search: string) => To;
}

export const ReportSourceContext = createContext<ReportSource>({
  basePath: '/api/office',
  getReportPath: (reportId, search) => ({ pathname: `/reports/${reportId}`, search }),
});

export function useReportSource(): ReportSource {
  return use(ReportSourceContext);
}
