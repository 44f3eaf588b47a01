import '@mantine/charts/styles.css';

import { BarChart } from '@mantine/charts';
import { Paper, Text } from '@mantine/core';
import dayjs from 'dayjs';
import { useNavigate } from 'react-router';

import { api, type Schemas } from '../../api/client';
import { DataTable } from '../../components/DataTable';
import { TwoLineCell } from '../../components/TwoLineCell';
import { formatCount, formatNumber } from '../../format/numbers';
import { formatPeriod } from '../../format/periods';
import { ChartCard, type ChartProps, NO_VISITS } from './ChartCard';
import { useInsightFilter } from './useInsightFilter';
import { useInsightRequest } from './useInsightRequest';

const TICK_FORMATS = { day: 'MMM D', week: 'MMM D', month: 'MMM YYYY', year: 'YYYY' };

export function VisitChart(props: ChartProps) {
  const navigate = useNavigate();
  const { getDrillDownPath } = useInsightFilter();
  const query = api.useQuery('get', '/api/office/insights/visits', ...useInsightRequest());
  const { interval = 'day', buckets = [] } = query.data ?? {};

  function openReports(index: number) {
    const bucket = buckets[index];
    if (bucket) void navigate(getDrillDownPath({ from: bucket.from, to: bucket.to }));
  }

  return (
    <ChartCard
      {...props}
      description={`Visits per ${interval}`}
      query={query}
      isEmpty={buckets.every((bucket) => bucket.visitCount === 0)}
    >
      <BarChart
        h={230}
        data={buckets}
        dataKey="from"
        series={[{ name: 'visitCount', color: 'accent.6' }]}
        tickLine="none"
        strokeDasharray="0"
        gridColor="var(--color-divider)"
        textColor="var(--color-secondary-text)"
        cursorFill="var(--color-input)"
        maxBarWidth={44}
        barChartProps={{ margin: { top: 10, left: 10 } }}
        valueFormatter={formatNumber}
        xAxisProps={{
          minTickGap: 28,
          interval: 'equidistantPreserveStart',
          tickFormatter: (day: string) => dayjs(day).format(TICK_FORMATS[interval]),
        }}
        yAxisProps={{ allowDecimals: false, width: 'auto' }}
        barProps={{
          radius: [6, 6, 0, 0],
          cursor: 'pointer',
          onClick: (_bar, index) => openReports(index),
        }}
        tooltipProps={{
          content: ({ label }) => (
            <BucketTooltip bucket={buckets.find(({ from }) => from === label)} />
          ),
        }}
      />
    </ChartCard>
  );
}

function BucketTooltip({ bucket }: { bucket?: Schemas['VisitBucket'] }) {
  if (!bucket) return null;
  return (
    <Paper shadow="md" px="sm" py={8} withBorder>
      <Text fw={700}>{formatCount(bucket.visitCount, 'visit')}</Text>
      <Text c="dimmed" fz={13}>
        {formatPeriod(bucket)}
      </Text>
    </Paper>
  );
}

export function VisitTable() {
  const { getDrillDownPath } = useInsightFilter();
  const query = api.useQuery('get', '/api/office/insights/visits', ...useInsightRequest());

  return (
    <DataTable
      label="Visits over time"
      rows={query.data?.buckets.toReversed()}
      columns={[
        { header: 'Period', render: (bucket) => <TwoLineCell title={formatPeriod(bucket)} /> },
        { header: 'Visits', align: 'right', render: (bucket) => formatNumber(bucket.visitCount) },
      ]}
      getRowKey={(bucket) => bucket.from}
      getRowPath={({ from, to }) => getDrillDownPath({ from, to })}
      empty={NO_VISITS}
    />
  );
}
