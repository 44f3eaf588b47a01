import { StyleSheet, View } from 'react-native';

import { HEIGHT, RADIUS, usePalette } from '../theme';
import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

interface Props<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: Props<Value>) {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, { backgroundColor: palette.input }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <SpringPressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: palette.primaryButton }]}
          >
            <AppText
              variant="strong"
              maxFontSizeMultiplier={1.4}
              color={isSelected ? palette.primaryButtonText : palette.secondaryText}
            >
              {option.label}
            </AppText>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 4, borderRadius: RADIUS.control },
  segment: {
    flex: 1,
    minHeight: HEIGHT.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.icon,
  },
});
