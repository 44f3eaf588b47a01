import { SegmentedControl } from '@mantine/core';
import { useNavigate } from 'react-router';

const TABS = [
  { value: '/invoicing', label: 'To invoice' },
  { value: '/invoicing/batches', label: 'Batches' },
] as const;

export function InvoicingTabs({ path }: { path: (typeof TABS)[number]['value'] }) {
  const navigate = useNavigate();
  return (
    <SegmentedControl
      aria-label="View"
      data={[...TABS]}
      value={path}
      onChange={(nextPath) => void navigate(nextPath)}
    />
  );
}
