import { StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { SpringPressable } from '../../src/components/SpringPressable';
import { RADIUS, usePalette } from '../../src/theme';

interface Props<Value> {
  title: string;
  choices: Record<string, Value>;
  selectedValue?: Value;
  onChoose: (value: Value) => void;
}

export function ChoiceRow<Value>({ title, choices, selectedValue, onChoose }: Props<Value>) {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      <AppText variant="label" style={styles.title}>
        {title}
      </AppText>
      {Object.entries(choices).map(([label, value]) => {
        const isSelected = value === selectedValue;
        const backgroundColor = isSelected ? palette.primaryButton : palette.card;
        return (
          <SpringPressable
            key={label}
            onPress={() => onChoose(value)}
            style={[styles.choice, { backgroundColor }]}
          >
            <AppText variant="badge" color={isSelected ? palette.primaryButtonText : palette.text}>
              {label}
            </AppText>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  title: { width: '100%' },
  choice: { paddingHorizontal: 12, paddingVertical: 10, borderRadius: RADIUS.pill },
});
