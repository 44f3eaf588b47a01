import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { HEIGHT, RADIUS, usePalette, type Palette } from '../theme';
import { AppText } from './AppText';
import { ArrowRightIcon, type Icon } from './icons';
import { SpringPressable } from './SpringPressable';

type Variant = 'primary' | 'secondary' | 'danger' | 'link';

interface Props {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: Icon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
}

function getColors(palette: Palette, variant: Variant): { foreground: string; tint: string } {
  return {
    primary: { foreground: palette.primaryButtonText, tint: palette.primaryButton },
    secondary: { foreground: palette.text, tint: palette.card },
    danger: palette.tones.danger,
    link: { foreground: palette.tones.accent.foreground, tint: 'transparent' },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
}: Props) {
  const { foreground, tint } = getColors(usePalette(), variant);
  const isPrimary = variant === 'primary';
  const ButtonIcon = icon ?? (isPrimary ? ArrowRightIcon : undefined);
  const indicator = isBusy ? (
    <ActivityIndicator color={foreground} />
  ) : (
    ButtonIcon && <ButtonIcon size={18} color={foreground} />
  );

  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[variant], { backgroundColor: tint }]}
    >
      {!isPrimary && indicator}
      <AppText variant={isPrimary ? 'section' : 'strong'} color={foreground} style={styles.label}>
        {label}
      </AppText>
      {isPrimary && (
        <View style={[styles.indicator, { backgroundColor: `${foreground}24` }]}>{indicator}</View>
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
  primary: {
    minHeight: HEIGHT.button,
    justifyContent: 'space-between',
    paddingLeft: 20,
    paddingRight: 11,
  },
  secondary: { minHeight: HEIGHT.input, paddingHorizontal: 16 },
  danger: { minHeight: HEIGHT.input, paddingHorizontal: 16 },
  link: { minHeight: HEIGHT.touchTarget, minWidth: HEIGHT.touchTarget },
  label: { flexShrink: 1 },
  indicator: {
    width: 34,
    height: 34,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
