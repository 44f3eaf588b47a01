import { Text, type TextProps } from 'react-native';

import { TYPOGRAPHY, usePalette, type Tone } from '../theme';

interface Props extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  /** Captions and labels default to `neutral`, every other variant to the primary text color. */
  tone?: Tone;
  color?: string;
}

export function AppText({ variant = 'body', tone, color, style, ...textProps }: Props) {
  const palette = usePalette();
  const isSecondary = variant === 'caption' || variant === 'label';
  const defaultColor = isSecondary ? palette.secondaryText : palette.text;
  const textColor = color ?? (tone ? palette.tones[tone].foreground : defaultColor);
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: textColor }, style]}
    />
  );
}
