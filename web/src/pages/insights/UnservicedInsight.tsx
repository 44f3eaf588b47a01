import { Shop } from 'iconsax-reactjs';

import { api, type Schemas } from '../../api/client';
import { StatusBadge } from '../../components/StatusBadge';
import { TwoLineCell } from '../../components/TwoLineCell';
import { formatCount } from '../../format/numbers';
import { useDateFormat } from '../../format/useDateFormat';
import { getReportsPath } from '../reports/reportFilter';
import { BarList } from './BarList';
import { ChartCard, type ChartProps, getTopRows } from './ChartCard';
import { InsightTable } from './InsightTable';
import { useInsightFilter } from './useInsightFilter';
import { useInsightRequest } from './useInsightRequest';

function getHistoryPath({ machineId }: Schemas['UnservicedMachine']): string {
  return getReportsPath({ machineId });
}

export function UnservicedChart(props: ChartProps) {
  const query = api.useQuery('get', '/api/office/insights/unserviced', ...useInsightRequest());
  const bars = getTopRows(query.data?.items, props).map((machine) => ({
    key: machine.machineId,
    label: machine.locationLabel,
    detail: `${machine.code} · ${machine.customerName}`,
    valueText: (machine.lastServiceAt ? '' : 'Never · ') + formatCount(machine.dayCount, 'day'),
    segments: [{ value: machine.dayCount, color: machine.lastServiceAt ? 'yellow.6' : 'gray.5' }],
    path: getHistoryPath(machine),
  }));

  return (
    <ChartCard
      {...props}
      description="Days since the last visit, as of today"
      query={query}
      isEmpty={bars.length === 0}
      empty={{
        icon: Shop,
        tone: 'neutral',
        title: 'No machines in operation',
        description: 'Machines are listed here from the day they are registered.',
      }}
    >
      <BarList bars={bars} />
    </ChartCard>
  );
}

export function UnservicedTable() {
  const { page } = useInsightFilter();
  const { formatDay } = useDateFormat();
  const query = api.useQuery('get', '/api/office/insights/unserviced', ...useInsightRequest(page));

  return (
    <InsightTable
      label="Longest without service"
      query={query}
      columns={[
        {
          header: 'Machine',
          render: ({ locationLabel, code, customerName }) => (
            <TwoLineCell title={locationLabel} detail={`${code} · ${customerName}`} />
          ),
        },
        {
          header: 'Last service',
          width: 140,
          render: ({ lastServiceAt }) =>
            lastServiceAt ? (
              formatDay(lastServiceAt)
            ) : (
              <StatusBadge tone="neutral">Never serviced</StatusBadge>
            ),
        },
        {
          header: 'Without service',
          align: 'right',
          width: 160,
          render: ({ dayCount }) => <b>{formatCount(dayCount, 'day')}</b>,
        },
      ]}
      getRowPath={getHistoryPath}
    />
  );
}
