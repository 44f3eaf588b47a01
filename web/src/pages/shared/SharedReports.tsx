import { DocumentText } from 'iconsax-reactjs';
import { useLocation } from 'react-router';

import type { Schemas } from '../../api/client';
import { Card } from '../../components/Card';
import { PageHeader } from '../../components/PageHeader';
import { SearchInput } from '../../components/SearchInput';
import { formatCount } from '../../format/numbers';
import { useDateFormat } from '../../format/useDateFormat';
import { toSearchParams, useUrlParams } from '../../hooks/useUrlParams';
import { ReportView } from '../reportDetail/ReportView';
import { ReportExportMenu } from '../reports/ReportExportMenu';
import { ReportsTable } from '../reports/ReportsTable';

/** The link's only report, the report named in the URL, or else the table of all of them. */
export function SharedReports({ overview }: { overview: Schemas['SharedOverview'] }) {
  const [{ report: reportId, ...tableParams }, updateParams] = useUrlParams();
  const { hash } = useLocation();
  const { formatDay, timeZone } = useDateFormat();
  const filter = { text: tableParams.text };

  if (overview.onlyReportId) return <ReportView reportId={overview.onlyReportId} />;
  if (reportId) {
    const to = { search: toSearchParams(tableParams).toString(), hash };
    return <ReportView reportId={reportId} backLink={{ to, label: 'Back to reports' }} />;
  }

  return (
    <>
      <PageHeader
        title={overview.name}
        subtitle={`${formatCount(overview.reportCount, 'report')} as of ${formatDay(overview.createdAt)} · times in ${timeZone}`}
        actions={<ReportExportMenu filter={filter} />}
      />
      <Card>
        <ReportsTable
          filter={filter}
          totalCount={filter.text ? undefined : overview.reportCount}
          toolbar={
            <SearchInput
              placeholder="Search code, location, customer or batch"
              value={filter.text}
              onChange={(text) => updateParams({ text })}
            />
          }
          onClearFilters={() => updateParams({ text: undefined })}
          empty={{
            icon: DocumentText,
            title: 'No reports on this page',
            description: 'Go back to the previous page.',
          }}
        />
      </Card>
    </>
  );
}
