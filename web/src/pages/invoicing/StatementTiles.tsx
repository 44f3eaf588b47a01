import { StatTiles } from '../../components/StatTiles';
import type { StatementSummary } from './StatementBrowser';

type CountName = 'reportCount' | 'lateCount' | 'reversalCount';

export function sumCounts(customers: StatementSummary[], name: CountName): number {
  return customers.reduce((sum, customer) => sum + customer[name], 0);
}

export function StatementTiles({ customers }: { customers: StatementSummary[] }) {
  return (
    <StatTiles
      tiles={[
        { label: 'Customers', value: customers.length },
        { label: 'Reports', value: sumCounts(customers, 'reportCount') },
        { label: 'Synced late', value: sumCounts(customers, 'lateCount') },
        { label: 'Reversals', value: sumCounts(customers, 'reversalCount') },
      ]}
    />
  );
}
