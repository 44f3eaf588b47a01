import { Button } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import { ChartSquare } from 'iconsax-reactjs';
import { Link } from 'react-router';

import { api } from '../../api/client';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { PageErrorState } from '../../components/PageErrorState';
import { PageHeader } from '../../components/PageHeader';
import { formatPeriod } from '../../format/periods';
import { useDateFormat } from '../../format/useDateFormat';
import { TotalTiles } from '../reports/TotalTiles';
import { NO_VISITS } from './ChartCard';
import { InsightFilters } from './InsightFilters';
import { INSIGHTS } from './insights';
import classes from './insights.module.css';
import { useInsightFilter } from './useInsightFilter';

export function InsightsPage() {
  const { data: progress } = api.useQuery('get', '/api/office/setup');
  if (!progress || progress.hasReports) return <Overview />;

  return (
    <>
      <PageHeader title="Insights" subtitle="No reports yet" />
      <Card>
        <EmptyState
          icon={ChartSquare}
          title="Insights start with the first report"
          description="See who did what, which machines need the most care and what was restocked where."
          action={
            <Button component={Link} to="/reports">
              Continue set-up
            </Button>
          }
        />
      </Card>
    </>
  );
}

function Overview() {
  const { filter } = useInsightFilter();
  const { timeZone } = useDateFormat();
  const totals = api.useQuery(
    'get',
    '/api/office/reports/totals',
    { params: { query: filter } },
    { placeholderData: keepPreviousData },
  );
  const hasVisits = totals.data?.visitCount !== 0;
  const shownInsights = INSIGHTS.filter(({ ignoresPeriod }) => hasVisits || ignoresPeriod);

  return (
    <>
      <PageHeader
        title="Insights"
        subtitle={`${formatPeriod(filter)} · days in ${timeZone}`}
        actions={<InsightFilters />}
      />
      {totals.error ? (
        <Card>
          <PageErrorState query={totals} />
        </Card>
      ) : (
        <>
          <TotalTiles totals={totals.data} isError={false} />
          <div className={classes.grid}>
            {!hasVisits && (
              <Card>
                <EmptyState {...NO_VISITS} />
              </Card>
            )}
            {shownInsights.map(({ name, title, Chart }) => (
              <Chart key={name} name={name} title={title} />
            ))}
          </div>
        </>
      )}
    </>
  );
}
