import { api } from '../../api/client';
import { TwoLineCell } from '../../components/TwoLineCell';
import { formatCount } from '../../format/numbers';
import { ACTIVITY_COLUMNS, ActivityBars } from './ActivityBars';
import { ChartCard, type ChartProps, getTopRows } from './ChartCard';
import { InsightTable } from './InsightTable';
import { useInsightFilter } from './useInsightFilter';
import { useInsightRequest } from './useInsightRequest';

export function WorkerChart(props: ChartProps) {
  const { getDrillDownPath } = useInsightFilter();
  const query = api.useQuery('get', '/api/office/insights/workers', ...useInsightRequest());
  const rows = getTopRows(query.data?.items, props).map((worker) => ({
    ...worker,
    key: worker.technicianId,
    label: worker.name,
    detail: formatCount(worker.visitCount, 'visit'),
    path: getDrillDownPath({ technicianId: worker.technicianId }),
  }));

  return (
    <ChartCard {...props} description="Most tasks first" query={query} isEmpty={rows.length === 0}>
      <ActivityBars rows={rows} />
    </ChartCard>
  );
}

export function WorkerTable() {
  const { page, getDrillDownPath } = useInsightFilter();
  const query = api.useQuery('get', '/api/office/insights/workers', ...useInsightRequest(page));

  return (
    <InsightTable
      label="Tasks per worker"
      query={query}
      columns={[
        { header: 'Technician', render: (worker) => <TwoLineCell title={worker.name} /> },
        ...ACTIVITY_COLUMNS,
      ]}
      getRowPath={({ technicianId }) => getDrillDownPath({ technicianId })}
    />
  );
}
