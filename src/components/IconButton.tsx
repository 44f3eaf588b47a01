import { StyleSheet } from 'react-native';

import { FIXED_COLORS, HEIGHT, RADIUS, usePalette } from '../theme';
import type { Icon } from './icons';
import { SpringPressable } from './SpringPressable';

interface Props {
  icon: Icon;
  accessibilityLabel: string;
  onPress: () => void;
  /** `overlay` is for use over a camera view or a photo. */
  variant?: 'card' | 'plain' | 'overlay';
  isDisabled?: boolean;
}

export function IconButton({
  icon: ButtonIcon,
  accessibilityLabel,
  onPress,
  variant = 'card',
  isDisabled = false,
}: Props) {
  const palette = usePalette();
  const backgroundColor = { card: palette.card, plain: 'transparent', overlay: FIXED_COLORS.scrim }[
    variant
  ];
  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor }]}
    >
      <ButtonIcon size={20} color={variant === 'overlay' ? FIXED_COLORS.onDark : palette.text} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: HEIGHT.touchTarget,
    height: HEIGHT.touchTarget,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
