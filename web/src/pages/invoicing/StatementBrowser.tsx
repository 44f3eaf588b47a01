import { UnstyledButton } from '@mantine/core';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/client';
import { StatusBadge } from '../../components/StatusBadge';
import { TwoLineCell } from '../../components/TwoLineCell';
import { formatCount } from '../../format/numbers';
import { useUrlParams } from '../../hooks/useUrlParams';
import classes from './invoicing.module.css';

export type StatementSummary = Schemas['StatementSummary'];

interface StatementBrowserProps {
  customers: StatementSummary[];
  renderStatement: (customer: StatementSummary) => ReactNode;
}

/** The customers of a draft or batch, beside the statement of the one that the URL selects. */
export function StatementBrowser({ customers, renderStatement }: StatementBrowserProps) {
  const [params, updateParams] = useUrlParams();
  const selected =
    customers.find(({ customerId }) => customerId === params.customerId) ?? customers[0];

  return (
    <div className={classes.browser}>
      <nav aria-label="Customers to bill" className={classes.customers}>
        {customers.map((customer) => (
          <UnstyledButton
            key={customer.customerId}
            className={classes.customer}
            aria-current={customer === selected}
            onClick={() => updateParams({ customerId: customer.customerId })}
          >
            <div>
              <TwoLineCell
                title={customer.customerName}
                detail={formatCount(customer.reportCount, 'report')}
              />
            </div>
            <AdjustmentBadge customer={customer} />
          </UnstyledButton>
        ))}
      </nav>
      {selected && renderStatement(selected)}
    </div>
  );
}

function AdjustmentBadge({
  customer: { reversalCount, lateCount },
}: {
  customer: StatementSummary;
}) {
  if (reversalCount > 0) {
    return <StatusBadge tone="danger">{formatCount(reversalCount, 'reversal')}</StatusBadge>;
  }
  return lateCount > 0 && <StatusBadge tone="warning">{lateCount} late</StatusBadge>;
}
