import { Button } from '@mantine/core';
import { Add } from 'iconsax-reactjs';

import { useDialogParam } from '../hooks/useDialogParam';

/** Opens the page's form for a new record. */
export function AddButton({ label }: { label: string }) {
  const { open } = useDialogParam('new');

  return (
    <Button leftSection={<Add size={20} aria-hidden />} onClick={() => open()}>
      {label}
    </Button>
  );
}
