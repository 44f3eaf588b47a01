import { Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { ReceiptAdd } from 'iconsax-reactjs';
import { useNavigate } from 'react-router';

import { api, type Schemas } from '../../api/client';
import { showSuccess } from '../../api/errors';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DetailList } from '../../components/DetailList';
import { formatNumber } from '../../format/numbers';
import { formatPeriod } from '../../format/periods';
import type { StatementSummary } from './StatementBrowser';
import { sumCounts } from './StatementTiles';

interface CreateBatchButtonProps {
  scope: Schemas['InvoiceScope'];
  /** The customers that the batch would bill. */
  customers: StatementSummary[];
}

export function CreateBatchButton({ scope, customers }: CreateBatchButtonProps) {
  const navigate = useNavigate();
  const [isOpen, { open, close }] = useDisclosure();
  const creation = api.useMutation('post', '/api/office/invoicing/batches', {
    onSuccess: ({ id, number }) => {
      showSuccess(`Batch ${number} is ready to download.`);
      void navigate(`/invoicing/batches/${id}`);
    },
  });
  const customerText = scope.customerId
    ? customers[0]?.customerName
    : formatNumber(customers.length);

  return (
    <>
      {scope.customerId ? (
        <Button variant="default" onClick={open}>
          Invoice this customer
        </Button>
      ) : (
        <Button
          leftSection={<ReceiptAdd size={18} aria-hidden />}
          disabled={customers.length === 0}
          onClick={open}
        >
          Invoice all
        </Button>
      )}
      <ConfirmDialog
        opened={isOpen}
        title="Create an invoice batch?"
        confirmLabel="Create batch"
        isPending={creation.isPending}
        error={creation.error}
        onConfirm={() => creation.mutate({ body: scope })}
        onClose={() => {
          close();
          creation.reset();
        }}
      >
        <DetailList
          items={[
            { label: 'Period', value: formatPeriod(scope) },
            { label: scope.customerId ? 'Customer' : 'Customers', value: customerText },
            { label: 'Reports', value: formatNumber(sumCounts(customers, 'reportCount')) },
            { label: 'Reversals', value: formatNumber(sumCounts(customers, 'reversalCount')) },
          ]}
        />
        <Text c="dimmed" size="sm">
          The reports are marked as invoiced, and you get Excel and CSV files for your accounting
          system, which adds the prices.
        </Text>
      </ConfirmDialog>
    </>
  );
}
