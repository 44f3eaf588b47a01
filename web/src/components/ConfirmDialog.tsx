import { Button, Group, Modal, Stack } from '@mantine/core';
import type { ReactNode } from 'react';

import { getErrorMessage } from '../api/errors';
import { Notice } from './Notice';

interface ConfirmDialogProps {
  opened: boolean;
  title: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isPending?: boolean;
  error?: unknown;
  onConfirm: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function ConfirmDialog({
  opened,
  title,
  confirmLabel,
  isDestructive,
  isPending,
  error,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps) {
  return (
    <Modal opened={opened} onClose={onClose} title={title}>
      <Stack>
        {children}
        {error != null && <Notice tone="danger" title={getErrorMessage(error)} />}
        <Group justify="flex-end" gap="xs">
          <Button variant="default" onClick={onClose} data-autofocus>
            Cancel
          </Button>
          <Button
            color={isDestructive ? 'danger' : 'accent'}
            loading={isPending}
            onClick={onConfirm}
          >
            {confirmLabel}
          </Button>
        </Group>
      </Stack>
    </Modal>
  );
}
