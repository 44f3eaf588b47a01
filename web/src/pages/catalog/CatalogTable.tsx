import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useSearchParams } from 'react-router';

import { Card } from '../../components/Card';
import { type Column, DataTable } from '../../components/DataTable';
import type { EmptyStateProps } from '../../components/EmptyState';
import { useDialogParam } from '../../hooks/useDialogParam';
import { useUrlParams } from '../../hooks/useUrlParams';

interface CountedPage<Row> {
  items: Row[];
  page: number;
  pageSize: number;
  hasMore: boolean;
  totalCount: number;
}

interface CatalogTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  query: UseQueryResult<CountedPage<Row>, unknown>;
  filter: Record<string, string | undefined>;
  toolbar: ReactNode;
  empty: EmptyStateProps;
}

/** A paged list of customers, machines or articles, whose rows open the edit dialog. */
export function CatalogTable<Row extends { id: string }>(props: CatalogTableProps<Row>) {
  const { query, filter, ...tableProps } = props;
  const [, updateParams] = useUrlParams();
  const [, setSearchParams] = useSearchParams();
  const editDialog = useDialogParam('edit');
  const page = query.data;
  // A page past the last one has no rows although the list has some.
  const isFiltered = Object.values(filter).some(Boolean) || Boolean(page?.totalCount);

  return (
    <Card>
      <DataTable
        {...tableProps}
        rows={page?.items}
        query={query}
        getRowKey={(row) => row.id}
        getRowPath={(row) => editDialog.getPath(row.id)}
        opensDialog
        isFiltered={isFiltered}
        onClearFilters={() => setSearchParams({})}
        paging={{ page, totalCount: page?.totalCount, onChange: (page) => updateParams({ page }) }}
      />
    </Card>
  );
}
