import { Button } from '@mantine/core';
import { CloseCircle, ReceiptSearch } from 'iconsax-reactjs';
import { Link, useParams } from 'react-router';

import { api, type Schemas } from '../../api/client';
import { hasStatus } from '../../api/errors';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { PageHeader } from '../../components/PageHeader';
import { formatPeriod } from '../../format/periods';
import { useDateFormat } from '../../format/useDateFormat';
import { getReportsPath } from '../reports/reportFilter';
import { BatchDownloadMenu, VoidBatchButton } from './BatchActions';
import { BatchStatus } from './BatchStatus';
import { StatementBrowser, type StatementSummary } from './StatementBrowser';
import { StatementCard } from './StatementCard';
import { StatementTiles } from './StatementTiles';

const BACK_LINK = { to: '/invoicing/batches', label: 'Back to batches' };

export function BatchPage() {
  const { batchId = '' } = useParams();
  const query = api.useQuery('get', '/api/office/invoicing/batches/{batch_id}', {
    params: { path: { batch_id: batchId } },
  });
  if (query.data) return <BatchView batch={query.data} />;

  return (
    <>
      <PageHeader title="Invoice batch" backLink={BACK_LINK} />
      <Card>
        {query.error ? (
          <BatchError error={query.error} onRetry={query.refetch} />
        ) : (
          <LoadingState />
        )}
      </Card>
    </>
  );
}

function BatchError({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  if (!hasStatus(error, 404, 422)) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <EmptyState
      icon={ReceiptSearch}
      tone="neutral"
      title="Batch not found"
      description="The link may be incomplete, or the batch belongs to another organization."
      action={
        <Button component={Link} to={BACK_LINK.to}>
          Show batches
        </Button>
      }
    />
  );
}

function BatchView({ batch }: { batch: Schemas['BatchDetail'] }) {
  const { formatShortDateTime } = useDateFormat();
  const creation = `created ${formatShortDateTime(batch.createdAt)} by ${batch.createdByName}`;

  return (
    <>
      <PageHeader
        title={`Batch ${batch.number}`}
        subtitle={`${formatPeriod(batch)} · ${creation}`}
        backLink={BACK_LINK}
        actions={
          <>
            <BatchStatus batch={batch} />
            {!batch.voidedAt && <VoidBatchButton batch={batch} />}
            <BatchDownloadMenu batchId={batch.id} />
          </>
        }
      />
      {batch.voidedAt && (
        <Notice
          tone="warning"
          icon={CloseCircle}
          title={`Voided ${formatShortDateTime(batch.voidedAt)} by ${batch.voidedByName}`}
        >
          This batch no longer bills its reports. Its files are kept as they were.
        </Notice>
      )}
      <StatementTiles customers={batch.customers} />
      <StatementBrowser
        customers={batch.customers}
        renderStatement={(customer) => <BatchStatement batchId={batch.id} customer={customer} />}
      />
    </>
  );
}

function BatchStatement({ batchId, customer }: { batchId: string; customer: StatementSummary }) {
  const { customerId } = customer;
  const query = api.useQuery(
    'get',
    '/api/office/invoicing/batches/{batch_id}/customers/{customer_id}',
    { params: { path: { batch_id: batchId, customer_id: customerId } } },
  );
  const reportsPath = getReportsPath({ invoiceBatchId: batchId, customerId });

  return (
    <StatementCard
      customer={customer}
      query={query}
      actions={
        <Button component={Link} to={reportsPath} variant="default">
          Open in Reports
        </Button>
      }
    />
  );
}
