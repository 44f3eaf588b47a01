import type { Schemas } from '../../api/client';
import { StatTiles } from '../../components/StatTiles';
import { formatNumber } from '../../format/numbers';

export function TotalTiles({
  totals,
  isError,
}: {
  totals?: Schemas['ReportTotals'];
  isError: boolean;
}) {
  const machines =
    totals &&
    `${formatNumber(totals.servicedMachineCount)} of ${formatNumber(totals.machineCount)}`;
  const tiles = [
    { label: 'Visits', value: totals?.visitCount },
    { label: 'Machines serviced', value: machines },
    { label: 'Restock lines', value: totals?.lineCount },
    { label: 'Not yet invoiced', value: totals?.notInvoicedCount },
  ];
  return <StatTiles tiles={isError ? tiles.map(({ label }) => ({ label, value: '–' })) : tiles} />;
}
