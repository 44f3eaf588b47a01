import { Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';

import { api, type Schemas } from '../../api/client';
import { showSuccess } from '../../api/errors';
import { ConfirmDialog } from '../../components/ConfirmDialog';

export function RevokeButton({ link }: { link: Schemas['ShareLinkItem'] }) {
  const [isOpen, { open, close }] = useDisclosure();
  const revoke = api.useMutation('post', '/api/office/links/{link_id}/revoke', {
    onSuccess: () => {
      close();
      showSuccess('The link is revoked.');
    },
  });

  return (
    <>
      <Button variant="subtle" color="danger" aria-label={`Revoke ${link.name}`} onClick={open}>
        Revoke
      </Button>
      <ConfirmDialog
        opened={isOpen}
        title="Revoke this link?"
        confirmLabel="Revoke link"
        isDestructive
        isPending={revoke.isPending}
        error={revoke.error}
        onConfirm={() => revoke.mutate({ params: { path: { link_id: link.id } } })}
        onClose={close}
      >
        <Text>
          <b>{link.name}</b> stops working at once for everyone who has it. This cannot be undone.
        </Text>
      </ConfirmDialog>
    </>
  );
}
