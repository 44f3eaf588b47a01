import { client } from '../../api/client';
import { type ExportFormat, ExportMenu } from '../../components/ExportMenu';
import type { ReportFilter } from './reportFilter';
import { useReportSource } from './ReportSource';
import { useReportOrder } from './useReportOrder';

export function ReportExportMenu({
  filter,
  disabled,
}: {
  filter: ReportFilter;
  disabled?: boolean;
}) {
  const { basePath, headers } = useReportSource();
  const order = useReportOrder();

  function requestExport(rows: 'reports' | 'lines', format: ExportFormat) {
    return client.GET(`${basePath}/reports/export`, {
      headers,
      params: { query: { ...filter, ...order, rows, format } },
      parseAs: 'blob',
    });
  }

  return (
    <ExportMenu
      disabled={disabled}
      exports={[
        { title: 'One row per report', request: (format) => requestExport('reports', format) },
        { title: 'One row per restock line', request: (format) => requestExport('lines', format) },
      ]}
    />
  );
}
