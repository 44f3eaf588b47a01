import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HEIGHT, RADIUS, usePalette } from '../theme';
import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
}

/** A form control with its label above it, and its error or hint below it. */
export function Field({ label, error, hint, children }: FieldProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      {children}
      {error ? (
        <AppText variant="caption" tone="danger" role="alert" aria-live="polite">
          {error}
        </AppText>
      ) : (
        !!hint && <AppText variant="caption">{hint}</AppText>
      )}
    </View>
  );
}

export function useControlStyle(hasError: boolean, isFocused = false) {
  const { input, tones } = usePalette();
  const validBorderColor = isFocused ? tones.accent.foreground : input;
  const borderColor = hasError ? tones.danger.foreground : validBorderColor;
  return [styles.control, { backgroundColor: input, borderColor }];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: HEIGHT.input,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
  },
});
