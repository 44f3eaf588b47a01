import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { FONT, useIsDarkScheme, usePalette } from '../theme';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

export function AppTextInput({ style, ...inputProps }: AppTextInputProps) {
  const palette = usePalette();
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      keyboardAppearance={useIsDarkScheme() ? 'dark' : 'light'}
      placeholderTextColor={palette.secondaryText}
      cursorColor={palette.tones.accent.foreground}
      {...inputProps}
      style={[styles.input, { color: palette.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 13,
    fontFamily: FONT.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
