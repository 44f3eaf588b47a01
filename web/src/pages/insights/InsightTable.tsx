import { type Column, DataTable } from '../../components/DataTable';
import type { Paging } from '../../components/Pager';
import { NO_VISITS } from './ChartCard';
import { useInsightFilter } from './useInsightFilter';

interface InsightTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  query: {
    data?: NonNullable<Paging['page']> & { items: Row[] };
    error: unknown;
    refetch: () => unknown;
  };

  getRowPath: (row: Row) => string;
  /** Defaults to the path. */
  getRowKey?: (row: Row) => string;
}

/** One page of an insight's rows, each linked to the reports behind it. */
export function InsightTable<Row>(props: InsightTableProps<Row>) {
  const { query, getRowPath, getRowKey = getRowPath } = props;
  const { setPage } = useInsightFilter();
  return (
    <DataTable
      {...props}
      rows={query.data?.items}
      getRowKey={getRowKey}
      paging={{ page: query.data, onChange: setPage }}
      empty={NO_VISITS}
    />
  );
}
