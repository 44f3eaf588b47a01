import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  onConfirm,
  onCancel,
}: Props) {
  return (
    <Sheet title={title} onClose={onCancel}>
      <AppText tone="neutral">{message}</AppText>
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={onConfirm}
      />
      <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
    </Sheet>
  );
}
