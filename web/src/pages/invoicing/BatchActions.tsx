import { Button, Menu, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { DocumentText, Grid1, ImportCurve } from 'iconsax-reactjs';

import { api, client, type Schemas } from '../../api/client';
import { showSuccess } from '../../api/errors';
import { useDownload } from '../../api/useDownload';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { formatCount } from '../../format/numbers';

const FILES = [
  { name: 'batch.xlsx', label: 'Excel (XLSX)', icon: Grid1 },
  { name: 'lines.csv', label: 'Invoice lines (CSV)', icon: DocumentText },
  { name: 'reports.csv', label: 'Supporting reports (CSV)', icon: DocumentText },
] as const;

export function BatchDownloadMenu({ batchId }: { batchId: string }) {
  const download = useDownload();
  const requestFile = (name: Schemas['InvoiceFileName']) =>
    client.GET('/api/office/invoicing/batches/{batch_id}/files/{name}', {
      params: { path: { batch_id: batchId, name } },
      parseAs: 'blob',
    });

  return (
    <Menu width={260}>
      <Menu.Target>
        <Button leftSection={<ImportCurve size={18} aria-hidden />} loading={download.isPending}>
          Download
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {FILES.map(({ name, label, icon: FileIcon }) => (
          <Menu.Item
            key={name}
            leftSection={<FileIcon size={18} aria-hidden />}
            onClick={() => download.mutate(() => requestFile(name))}
          >
            {label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}

export function VoidBatchButton({ batch }: { batch: Schemas['BatchItem'] }) {
  const [isOpen, { open, close }] = useDisclosure();
  const voiding = api.useMutation('post', '/api/office/invoicing/batches/{batch_id}/void', {
    onSuccess: () => {
      close();
      showSuccess(`Batch ${batch.number} is voided.`);
    },
  });

  return (
    <>
      <Button variant="default" onClick={open}>
        Void
      </Button>
      <ConfirmDialog
        opened={isOpen}
        title={`Void batch ${batch.number}?`}
        confirmLabel="Void batch"
        isDestructive
        isPending={voiding.isPending}
        error={voiding.error}
        onConfirm={() => voiding.mutate({ params: { path: { batch_id: batch.id } } })}
        onClose={() => {
          close();
          voiding.reset();
        }}
      >
        <Text>
          Its {formatCount(batch.reportCount + batch.reversalCount, 'report')} can then be invoiced
          again. Cancel the matching invoices in your accounting system too.
        </Text>
        <Text c="dimmed" size="sm">
          This is recorded in the audit trail and cannot be undone.
        </Text>
      </ConfirmDialog>
    </>
  );
}
