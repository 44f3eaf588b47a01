import { Group, Text } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useLocation } from 'react-router';

import { api, type Schemas } from '../../api/client';
import { type Column, DataTable } from '../../components/DataTable';
import type { EmptyStateProps } from '../../components/EmptyState';
import { StatusBadge } from '../../components/StatusBadge';
import { TwoLineCell } from '../../components/TwoLineCell';
import { TASK_LABELS } from '../../format/labels';
import { useDateFormat } from '../../format/useDateFormat';
import { useUrlParams } from '../../hooks/useUrlParams';
import { RecordBadges } from './RecordBadges';
import { hasFilterBesidesPeriod, type ReportFilter } from './reportFilter';
import { useReportSource } from './ReportSource';
import { useReportOrder } from './useReportOrder';

function renderName(name: string) {
  return (
    <Text inherit lineClamp={2} title={name}>
      {name}
    </Text>
  );
}

function createColumns(
  formatTime: (instant: string) => string,
): Column<Schemas['ReportListItem']>[] {
  return [
    {
      header: 'Sealed',
      sortKey: 'sealed',
      width: '14%',
      render: (report) => (
        <Text inherit miw={96}>
          {formatTime(report.sealedAt)}
        </Text>
      ),
    },
    {
      header: 'Machine',
      sortKey: 'machine',
      width: '16%',
      render: (report) => <TwoLineCell title={report.locationLabel} detail={report.machineCode} />,
    },
    {
      header: 'Customer',
      sortKey: 'customer',
      width: '14%',
      render: (report) => renderName(report.customerName),
    },
    {
      header: 'Technician',
      sortKey: 'technician',
      width: '14%',
      isSecondary: true,
      render: (report) => renderName(report.technicianName),
    },
    {
      header: 'Tasks',
      width: '17.5%',
      render: (report) => (
        <Group gap={4}>
          {report.taskTypes.map((type) => (
            <StatusBadge key={type} tone="accent">
              {TASK_LABELS[type]}
            </StatusBadge>
          ))}
        </Group>
      ),
    },
    { header: 'Lines', isSecondary: true, render: (report) => report.lineCount || '–' },
    { header: 'Record', render: (report) => <RecordBadges status={report.status} /> },
  ];
}

interface ReportsTableProps {
  filter: ReportFilter;
  totalCount?: number;
  toolbar: ReactNode;
  empty: EmptyStateProps;
  onClearFilters: () => void;
}

export function ReportsTable({ filter, totalCount, ...tableProps }: ReportsTableProps) {
  const { basePath, headers, getReportPath } = useReportSource();
  const { formatShortDateTime } = useDateFormat();
  const { search } = useLocation();
  const [params, updateParams] = useUrlParams();
  const order = useReportOrder();
  const query = api.useQuery(
    'get',
    `${basePath}/reports`,
    { headers, params: { query: { ...filter, ...order, page: Number(params.page ?? 1) } } },
    { placeholderData: keepPreviousData },
  );

  return (
    <DataTable
      label="Reports"
      columns={createColumns(formatShortDateTime)}
      rows={query.data?.items}
      query={query}
      getRowKey={(report) => report.id}
      getRowPath={(report) => getReportPath(report.id, search)}
      isFiltered={hasFilterBesidesPeriod(filter)}
      sort={{
        key: order.sort,
        isDescending: order.direction === 'desc',
        onChange: (sort, isDescending) =>
          updateParams({ sort, direction: isDescending ? 'desc' : 'asc' }),
      }}
      paging={{ page: query.data, totalCount, onChange: (page) => updateParams({ page }) }}
      {...tableProps}
    />
  );
}
