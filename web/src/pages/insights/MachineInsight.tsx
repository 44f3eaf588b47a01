import { api } from '../../api/client';
import { TwoLineCell } from '../../components/TwoLineCell';
import { ACTIVITY_COLUMNS, ActivityBars } from './ActivityBars';
import { ChartCard, type ChartProps, getTopRows } from './ChartCard';
import { InsightTable } from './InsightTable';
import { useInsightFilter } from './useInsightFilter';
import { useInsightRequest } from './useInsightRequest';

export function MachineChart(props: ChartProps) {
  const { getDrillDownPath } = useInsightFilter();
  const query = api.useQuery('get', '/api/office/insights/machines', ...useInsightRequest());
  const rows = getTopRows(query.data?.items, props).map((machine) => ({
    ...machine,
    key: machine.machineId,
    label: machine.locationLabel,
    detail: `${machine.code} · ${machine.customerName}`,
    path: getDrillDownPath({ machineId: machine.machineId }),
  }));

  return (
    <ChartCard
      {...props}
      description="Machines with the most tasks"
      query={query}
      isEmpty={rows.length === 0}
    >
      <ActivityBars rows={rows} />
    </ChartCard>
  );
}

export function MachineTable() {
  const { page, getDrillDownPath } = useInsightFilter();
  const query = api.useQuery('get', '/api/office/insights/machines', ...useInsightRequest(page));

  return (
    <InsightTable
      label="Service per machine"
      query={query}
      columns={[
        {
          header: 'Machine',
          render: ({ locationLabel, code, customerName }) => (
            <TwoLineCell title={locationLabel} detail={`${code} · ${customerName}`} />
          ),
        },
        ...ACTIVITY_COLUMNS,
      ]}
      getRowPath={({ machineId }) => getDrillDownPath({ machineId })}
    />
  );
}
