import { Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { DocumentText, Edit2, Shop, Trash } from 'iconsax-reactjs';
import { useNavigate } from 'react-router';

import { api, type Schemas } from '../../api/client';
import { showSuccess } from '../../api/errors';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { RowMenu } from '../../components/RowMenu';
import { formatCount } from '../../format/numbers';
import { useDialogParam } from '../../hooks/useDialogParam';
import { getReportsPath } from '../reports/reportFilter';

export function CustomerMenu({ customer }: { customer: Schemas['CustomerItem'] }) {
  const navigate = useNavigate();
  const editDialog = useDialogParam('edit');
  const deletion = api.useMutation('delete', '/api/office/customers/{customer_id}', {
    onSuccess: () => showSuccess('The customer is deleted.'),
  });
  const [isDeleting, { open, close }] = useDisclosure(false, { onOpen: deletion.reset });
  const showMachines = () => navigate(`/machines?customerId=${customer.id}`);
  const showReports = () => navigate(getReportsPath({ customerId: customer.id }));

  return (
    <>
      <RowMenu
        rowName={customer.name}
        actions={[
          { label: 'Edit', icon: Edit2, onClick: () => editDialog.open(customer.id) },
          { label: 'View machines', icon: Shop, onClick: showMachines },
          { label: 'View reports', icon: DocumentText, onClick: showReports },
          { label: 'Delete', icon: Trash, isDestructive: true, onClick: open },
        ]}
      />
      {customer.machineCount > 0 ? (
        <ConfirmDialog
          opened={isDeleting}
          title="This customer can't be deleted yet"
          confirmLabel="View machines"
          onConfirm={showMachines}
          onClose={close}
        >
          <Text>
            <b>{customer.name}</b> still has {formatCount(customer.machineCount, 'machine')}. Move
            each machine to another customer first.
          </Text>
        </ConfirmDialog>
      ) : (
        <ConfirmDialog
          opened={isDeleting}
          title="Delete this customer?"
          confirmLabel="Delete customer"
          isDestructive
          isPending={deletion.isPending}
          error={deletion.error}
          onConfirm={() => deletion.mutate({ params: { path: { customer_id: customer.id } } })}
          onClose={close}
        >
          <Text>
            <b>{customer.name}</b> disappears from the office and from every phone. Their sealed
            reports stay.
          </Text>
        </ConfirmDialog>
      )}
    </>
  );
}
