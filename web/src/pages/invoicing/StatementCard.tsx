import { Tabs } from '@mantine/core';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/client';
import { Card } from '../../components/Card';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { formatNumber } from '../../format/numbers';
import { InvoiceLines } from './InvoiceLines';
import type { StatementSummary } from './StatementBrowser';
import { SupportingReports } from './SupportingReports';

interface StatementCardProps {
  customer: StatementSummary;
  query: { data?: Schemas['Statement']; error: unknown; refetch: () => unknown };
  actions?: ReactNode;
}

export function StatementCard({ customer, query, actions }: StatementCardProps) {
  const { customerName, billingRef } = customer;
  return (
    <Card
      title={customerName}
      description={billingRef ? `Billing reference ${billingRef}` : 'No billing reference'}
      actions={actions}
    >
      <StatementTabs query={query} />
    </Card>
  );
}

function StatementTabs({ query }: Pick<StatementCardProps, 'query'>) {
  const statement = query.data;
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (!statement) return <LoadingState />;

  return (
    <Tabs defaultValue="lines" keepMounted={false}>
      <Tabs.List mb="xs">
        <Tabs.Tab value="lines">Invoice lines</Tabs.Tab>
        <Tabs.Tab value="reports">
          Supporting reports ({formatNumber(statement.reports.length)})
        </Tabs.Tab>
      </Tabs.List>
      <Tabs.Panel value="lines">
        <InvoiceLines statement={statement} />
      </Tabs.Panel>
      <Tabs.Panel value="reports">
        <SupportingReports key={statement.customerId} reports={statement.reports} />
      </Tabs.Panel>
    </Tabs>
  );
}
