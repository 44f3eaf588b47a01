import { Button, Group, Text } from '@mantine/core';
import { useBlocker } from 'react-router';

interface FormFooterProps {
  submitLabel: string;
  isPending: boolean;
  hasUnsavedChanges: () => boolean;
  onCancel: () => void;
}

/** The buttons of a form whose dialog is in the URL. It asks before typed text is discarded. */
export function FormFooter({
  submitLabel,
  isPending,
  hasUnsavedChanges,
  onCancel,
}: FormFooterProps) {
  const blocker = useBlocker(() => hasUnsavedChanges());

  if (blocker.state === 'blocked') {
    return (
      <Group key="question" gap="xs" mt="xs" role="alert">
        <Text fw={600} flex={1}>
          Discard your changes?
        </Text>
        <Button variant="default" autoFocus onClick={blocker.reset}>
          Keep editing
        </Button>
        <Button color="danger" onClick={blocker.proceed}>
          Discard
        </Button>
      </Group>
    );
  }
  return (
    <Group justify="flex-end" gap="xs" mt="xs">
      <Button variant="default" onClick={onCancel}>
        Cancel
      </Button>
      <Button type="submit" loading={isPending}>
        {submitLabel}
      </Button>
    </Group>
  );
}
