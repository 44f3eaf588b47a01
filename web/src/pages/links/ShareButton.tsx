import { Button, Modal } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Link21 } from 'iconsax-reactjs';

import { ShareForm, type ShareFormProps } from './ShareForm';

export function ShareButton(props: Omit<ShareFormProps, 'onClose'>) {
  const [isOpen, { open, close }] = useDisclosure();

  return (
    <>
      <Button
        variant="default"
        leftSection={<Link21 size={18} aria-hidden />}
        disabled={!props.reportCount}
        onClick={open}
      >
        Share
      </Button>
      {/* A stray click must not close it: the link is shown only once. */}
      <Modal
        opened={isOpen}
        onClose={close}
        title="Share a read-only link"
        size={500}
        closeOnClickOutside={false}
      >
        <ShareForm {...props} onClose={close} />
      </Modal>
    </>
  );
}
