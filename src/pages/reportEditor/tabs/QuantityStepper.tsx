import { StyleSheet, View } from 'react-native';

import { AppTextInput } from '../../../components/AppTextInput';
import { IconButton } from '../../../components/IconButton';
import { AddIcon, MinusIcon } from '../../../components/icons';
import { MAX_QUANTITY } from '../../../domain/limits';
import { FONT, RADIUS, usePalette } from '../../../theme';

interface Props {
  articleName: string;
  /** The text as typed, which may be invalid. */
  value: string;
  hasError: boolean;
  onChange: (value: string) => void;
}

export function QuantityStepper({ articleName, value, hasError, onChange }: Props) {
  const { input, tones } = usePalette();
  const quantity = Number.parseInt(value, 10) || 0;
  const stepQuantity = (step: number) =>
    onChange(String(Math.min(Math.max(quantity + step, 1), MAX_QUANTITY)));
  const borderColor = hasError ? tones.danger.foreground : input;

  return (
    <View style={[styles.stepper, { backgroundColor: input, borderColor }]}>
      <IconButton
        variant="plain"
        icon={MinusIcon}
        accessibilityLabel={`Decrease ${articleName}`}
        isDisabled={quantity <= 1}
        onPress={() => stepQuantity(-1)}
      />
      <AppTextInput
        aria-label={`Quantity of ${articleName}`}
        value={value}
        onChangeText={onChange}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={1.15}
        style={styles.input}
      />
      <IconButton
        variant="plain"
        icon={AddIcon}
        accessibilityLabel={`Increase ${articleName}`}
        isDisabled={quantity >= MAX_QUANTITY}
        onPress={() => stepQuantity(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', borderWidth: 1.5, borderRadius: RADIUS.control },
  input: { paddingVertical: 0, fontFamily: FONT.bold, textAlign: 'center' },
});
