import { Button } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import { Calendar, Flash, FlashSlash } from 'iconsax-reactjs';
import { use } from 'react';
import { useNavigate } from 'react-router';

import { api } from '../../api/client';
import { Card } from '../../components/Card';
import { PageHeader } from '../../components/PageHeader';
import { StatusBadge } from '../../components/StatusBadge';
import { formatCount } from '../../format/numbers';
import { describePeriod, formatPeriod } from '../../format/periods';
import { useDateFormat } from '../../format/useDateFormat';
import { useUrlParams } from '../../hooks/useUrlParams';
import { LiveContext } from '../../session/useLiveUpdates';
import { ShareButton } from '../links/ShareButton';
import { ReportExportMenu } from './ReportExportMenu';
import { getReportsPath, parseReportFilter } from './reportFilter';
import { ReportFilters } from './ReportFilters';
import { ReportsTable } from './ReportsTable';
import { SetupGuide } from './SetupGuide';
import { TotalTiles } from './TotalTiles';

export function ReportsPage() {
  const { data: progress } = api.useQuery('get', '/api/office/setup');
  if (!progress || progress.hasReports) return <FilteredReports />;

  return (
    <>
      <PageHeader title="Reports" subtitle="No reports yet" actions={<LiveBadge />} />
      <SetupGuide progress={progress} />
    </>
  );
}

function FilteredReports() {
  const [params] = useUrlParams();
  const navigate = useNavigate();
  const { today, timeZone } = useDateFormat();
  const filter = parseReportFilter(params, today);
  const period = { from: filter.from ?? undefined, to: filter.to ?? undefined };
  const { data, isError, isPlaceholderData } = api.useQuery(
    'get',
    '/api/office/reports/totals',
    { params: { query: filter } },
    { placeholderData: keepPreviousData },
  );
  const totals = isError ? undefined : data;
  const reportCount = isPlaceholderData ? undefined : totals?.reportCount;
  const subtitleParts = [
    totals && formatCount(totals.reportCount, 'report'),
    describePeriod(period, today),
    `times in ${timeZone}`,
  ];
  const showAllReports = () => navigate(getReportsPath({}));

  return (
    <>
      <PageHeader
        title="Reports"
        subtitle={subtitleParts.filter(Boolean).join(' · ')}
        actions={
          <>
            <LiveBadge />
            <ShareButton
              scope={{ filter }}
              defaultName={`Reports, ${formatPeriod(period)}`}
              reportCount={reportCount}
            />
            <ReportExportMenu filter={filter} disabled={!totals?.reportCount} />
          </>
        }
      />
      <TotalTiles totals={totals} isError={isError} />
      <Card>
        <ReportsTable
          filter={filter}
          totalCount={reportCount}
          toolbar={<ReportFilters filter={filter} />}
          onClearFilters={showAllReports}
          empty={{
            icon: Calendar,
            title: 'No reports in this period',
            description: 'New reports appear here as soon as a phone sends them.',
            action: <Button onClick={showAllReports}>Show all time</Button>,
          }}
        />
      </Card>
    </>
  );
}

function LiveBadge() {
  return use(LiveContext) ? (
    <StatusBadge tone="success" icon={Flash}>
      Live
    </StatusBadge>
  ) : (
    <StatusBadge tone="neutral" icon={FlashSlash}>
      Connecting
    </StatusBadge>
  );
}
