import { Button } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import { ReceiptText } from 'iconsax-reactjs';
import { Link } from 'react-router';

import { api, type Schemas } from '../../api/client';
import { Card } from '../../components/Card';
import { type Column, DataTable } from '../../components/DataTable';
import { PageHeader } from '../../components/PageHeader';
import { TextCell } from '../../components/TextCell';
import { TwoLineCell } from '../../components/TwoLineCell';
import { formatNumber } from '../../format/numbers';
import { formatPeriod } from '../../format/periods';
import { useDateFormat } from '../../format/useDateFormat';
import { useUrlParams } from '../../hooks/useUrlParams';
import { BatchStatus } from './BatchStatus';

export function BatchesPage() {
  const [params, updateParams] = useUrlParams();
  const { formatShortDateTime, timeZone } = useDateFormat();
  const query = api.useQuery(
    'get',
    '/api/office/invoicing/batches',
    { params: { query: { page: Number(params.page ?? 1) } } },
    { placeholderData: keepPreviousData },
  );
  const columns: Column<Schemas['BatchItem']>[] = [
    {
      header: 'Batch',
      width: 220,
      render: (batch) => (
        <TwoLineCell title={`Batch ${batch.number}`} detail={formatPeriod(batch)} />
      ),
    },
    {
      header: 'Customer',
      render: (batch) => <TextCell text={batch.customerName ?? 'All customers'} />,
    },
    {
      header: 'Created',
      isSecondary: true,
      render: (batch) => `${formatShortDateTime(batch.createdAt)} by ${batch.createdByName}`,
    },
    { header: 'Reports', align: 'right', render: (batch) => formatNumber(batch.reportCount) },
    { header: 'Reversals', align: 'right', render: (batch) => formatNumber(batch.reversalCount) },
    { header: 'Status', align: 'right', render: (batch) => <BatchStatus batch={batch} /> },
  ];

  return (
    <>
      <PageHeader
        title="Invoice batches"
        subtitle={`Newest first · times in ${timeZone}`}
        backLink={{ to: '/invoicing', label: 'Back to Invoicing' }}
      />
      <Card>
        <DataTable
          label="Invoice batches"
          columns={columns}
          rows={query.data?.items}
          query={query}
          getRowKey={({ id }) => id}
          getRowPath={({ id }) => `/invoicing/batches/${id}`}
          paging={{ page: query.data, onChange: (page) => updateParams({ page }) }}
          empty={{
            icon: ReceiptText,
            title: 'No batches yet',
            description:
              'Every batch stays here, with files that you can download again unchanged.',
            action: (
              <Button component={Link} to="/invoicing">
                Start invoicing
              </Button>
            ),
          }}
        />
      </Card>
    </>
  );
}
