import { Button, Group, Skeleton, Stack, UnstyledButton } from '@mantine/core';
import { ArrowDown, ArrowUp, SearchStatus } from 'iconsax-reactjs';
import type { MouseEvent, ReactNode } from 'react';
import { Link, type To, useNavigate } from 'react-router';

import classes from './DataTable.module.css';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { FilterErrorState } from './FilterErrorState';
import { Pager, type Paging } from './Pager';

export interface Column<Row> {
  header: string;
  render: (row: Row) => ReactNode;
  align?: 'right';
  width?: number | string;
  /** Makes the header a sort button. */
  sortKey?: string;
  /** Hides the column at tablet width. */
  isSecondary?: boolean;
}

export interface Sort {
  key: string;
  isDescending: boolean;
  onChange: (key: string, isDescending: boolean) => void;
}

interface DataTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  /** Undefined while loading. */
  rows: Row[] | undefined;
  getRowKey: (row: Row) => string | number;
  /** Makes the row clickable and its first cell a link. */
  getRowPath?: (row: Row) => To;
  /** Keeps the scroll position, for a row path that opens a dialog over the table. */
  opensDialog?: boolean;
  query?: { error: unknown; refetch: () => unknown; isPlaceholderData?: boolean };
  empty: EmptyStateProps;
  isFiltered?: boolean;
  onClearFilters?: () => void;
  sort?: Sort;
  paging?: Paging;
  toolbar?: ReactNode;
}

/** A table with its loading, empty, no-match and error states. It goes inside a Card. */
export function DataTable<Row>(props: DataTableProps<Row>) {
  const { toolbar, paging, rows, query } = props;
  return (
    <>
      {toolbar && (
        <Group gap="xs" mb={6}>
          {toolbar}
        </Group>
      )}
      <TableContent {...props} />
      {paging && rows && !query?.error && <Pager {...paging} rowCount={rows.length} />}
    </>
  );
}

function TableContent<Row>(props: DataTableProps<Row>) {
  const { rows, query, empty, isFiltered, onClearFilters } = props;
  const clearButton = onClearFilters && (
    <Button variant="default" onClick={onClearFilters}>
      Clear filters
    </Button>
  );

  if (query?.error) {
    return (
      <FilterErrorState error={query.error} onRetry={query.refetch} clearButton={clearButton} />
    );
  }
  if (!rows) {
    return (
      <Stack gap="sm" py="sm" role="status" aria-label="Loading">
        {Array.from({ length: 6 }, (_, index) => (
          <Skeleton key={index} h={42} />
        ))}
      </Stack>
    );
  }
  if (rows.length > 0) return <Table {...props} rows={rows} />;
  if (!isFiltered) return <EmptyState {...empty} />;
  return (
    <EmptyState
      icon={SearchStatus}
      tone="neutral"
      title="Nothing matches"
      description="Try other words or fewer filters."
      action={clearButton}
    />
  );
}

function Table<Row>(props: DataTableProps<Row> & { rows: Row[] }) {
  const { label, columns, rows, getRowKey, getRowPath, opensDialog, query, sort } = props;
  const navigate = useNavigate();

  function openRow(event: MouseEvent, row: Row) {
    // React also bubbles clicks from a cell's menus and dialogs, which render outside the row.
    const target = event.target as Element;
    const isOnRow = event.currentTarget.contains(target) && !target.closest('a, button, input');
    if (getRowPath && isOnRow) void navigate(getRowPath(row), { preventScrollReset: opensDialog });
  }

  return (
    <div className={classes.scroller}>
      <table className={classes.table} aria-label={label} aria-busy={query?.isPlaceholderData}>
        <thead>
          <tr>
            {columns.map((column) => (
              <HeaderCell key={column.header} column={column} sort={sort} />
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr
              key={getRowKey(row)}
              className={getRowPath && classes.linkedRow}
              onClick={(event) => openRow(event, row)}
            >
              {columns.map(({ header, render, align, isSecondary }, index) => (
                <td key={header} data-align={align} data-secondary={isSecondary}>
                  {getRowPath && index === 0 ? (
                    <Link
                      to={getRowPath(row)}
                      preventScrollReset={opensDialog}
                      className={classes.rowLink}
                    >
                      {render(row)}
                    </Link>
                  ) : (
                    render(row)
                  )}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

function HeaderCell<Row>({ column, sort }: { column: Column<Row>; sort?: Sort }) {
  const { header, sortKey, align, width, isSecondary } = column;
  const isSorted = sort !== undefined && sort.key === sortKey;
  const direction = sort?.isDescending ? 'descending' : 'ascending';
  const SortIcon = sort?.isDescending ? ArrowDown : ArrowUp;

  return (
    <th
      scope="col"
      style={{ width }}
      data-align={align}
      data-secondary={isSecondary}
      aria-sort={isSorted ? direction : undefined}
    >
      {sort && sortKey ? (
        <UnstyledButton
          className={classes.sortButton}
          onClick={() => sort.onChange(sortKey, isSorted && !sort.isDescending)}
        >
          {header}
          {isSorted && <SortIcon size={14} aria-hidden />}
        </UnstyledButton>
      ) : (
        header
      )}
    </th>
  );
}
