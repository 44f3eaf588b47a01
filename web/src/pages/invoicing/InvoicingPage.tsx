import { Button } from '@mantine/core';
import { Clock, ReceiptText, TickCircle } from 'iconsax-reactjs';
import { Link } from 'react-router';

import { api, type Schemas } from '../../api/client';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { PageErrorState } from '../../components/PageErrorState';
import { PageHeader } from '../../components/PageHeader';
import { PeriodPicker } from '../../components/PeriodPicker';
import { formatDate } from '../../format/dates';
import { formatCount } from '../../format/numbers';
import { formatPeriod, getPresetPeriod, type Period } from '../../format/periods';
import { useDateFormat } from '../../format/useDateFormat';
import { useUrlParams } from '../../hooks/useUrlParams';
import { CreateBatchButton } from './CreateBatchButton';
import { StatementBrowser, type StatementSummary } from './StatementBrowser';
import { StatementCard } from './StatementCard';
import { StatementTiles } from './StatementTiles';

type InvoicePeriod = Required<Period>;

export function InvoicingPage() {
  const [params, updateParams] = useUrlParams();
  const { today, timeZone } = useDateFormat();
  const lastMonth = getPresetPeriod('lastMonth', today);
  const period = { from: params.from ?? lastMonth.from, to: params.to ?? lastMonth.to };
  const query = api.useQuery('get', '/api/office/invoicing/draft', { params: { query: period } });
  const draft = query.error ? undefined : query.data;

  return (
    <>
      <PageHeader
        title="Invoicing"
        subtitle={`${formatPeriod(period)} · days in ${timeZone}`}
        actions={
          <>
            <PeriodPicker
              value={period}
              presets={['lastMonth', 'thisMonth']}
              onChange={updateParams}
            />
            <Button
              component={Link}
              to="/invoicing/batches"
              variant="default"
              leftSection={<Clock size={18} aria-hidden />}
            >
              Batches
            </Button>
            <CreateBatchButton scope={period} customers={draft?.customers ?? []} />
          </>
        }
      />
      {draft && (
        <EarlierReportsNotice
          draft={draft}
          onInclude={(from) => updateParams({ ...period, from })}
        />
      )}
      {draft ? (
        <DraftStatements period={period} customers={draft.customers} />
      ) : (
        <Card>{query.error ? <PageErrorState query={query} /> : <LoadingState />}</Card>
      )}
    </>
  );
}

interface EarlierReportsNoticeProps {
  draft: Schemas['InvoiceDraft'];
  onInclude: (firstDay: string) => void;
}

function EarlierReportsNotice({ draft, onInclude }: EarlierReportsNoticeProps) {
  const { earlierReportCount, earliestDay } = draft;
  if (!earliestDay) return null;
  return (
    <Notice
      tone="info"
      title={`${formatCount(earlierReportCount, 'earlier report is', 'earlier reports are')} not invoiced yet`}
      action={
        <Button variant="default" onClick={() => onInclude(earliestDay)}>
          Extend the period
        </Button>
      }
    >
      Extend the period back to {formatDate(earliestDay)} to bill everything in one batch.
    </Notice>
  );
}

function DraftStatements({
  period,
  customers,
}: {
  period: InvoicePeriod;
  customers: StatementSummary[];
}) {
  if (customers.length === 0) return <NothingToInvoice />;
  return (
    <>
      <StatementTiles customers={customers} />
      <StatementBrowser
        customers={customers}
        renderStatement={(customer) => (
          <DraftStatement key={customer.customerId} period={period} customer={customer} />
        )}
      />
    </>
  );
}

function DraftStatement({
  period,
  customer,
}: {
  period: InvoicePeriod;
  customer: StatementSummary;
}) {
  const { customerId } = customer;
  const query = api.useQuery('get', '/api/office/invoicing/draft/customers/{customer_id}', {
    params: { path: { customer_id: customerId }, query: period },
  });
  return (
    <StatementCard
      customer={customer}
      query={query}
      actions={<CreateBatchButton scope={{ ...period, customerId }} customers={[customer]} />}
    />
  );
}

function NothingToInvoice() {
  const { data: progress } = api.useQuery('get', '/api/office/setup');
  if (!progress) return null;
  return (
    <Card>
      {progress.hasReports ? (
        <EmptyState
          icon={TickCircle}
          tone="success"
          title="Nothing to invoice in this period"
          description="Reports that sync late and corrections of invoiced reports appear here by themselves."
          action={
            <Button component={Link} to="/invoicing/batches" variant="default">
              Show batches
            </Button>
          }
        />
      ) : (
        <EmptyState
          icon={ReceiptText}
          title="Invoicing starts with the first report"
          description="Filled goods and services are added up here per customer, ready for your accounting system."
          action={
            <Button component={Link} to="/reports">
              Continue set-up
            </Button>
          }
        />
      )}
    </Card>
  );
}
