import { IconButton } from '../IconButton';
import { FlashIcon, FlashSlashIcon } from '../icons';

export function TorchButton({ isOn, onChange }: { isOn: boolean; onChange(isOn: boolean): void }) {
  return (
    <IconButton
      variant="overlay"
      icon={isOn ? FlashSlashIcon : FlashIcon}
      accessibilityLabel={isOn ? 'Turn torch off' : 'Turn torch on'}
      onPress={() => onChange(!isOn)}
    />
  );
}
