import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { Field } from '../../components/Field';
import { RADIUS, usePalette } from '../../theme';

export const CODE_LENGTH = 6;

interface Props {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

/** Keeps only digits. A pasted code, or a digit typed after a complete code, replaces `previousCode`. */
function parseCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const appendedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : '';
  const isReplacement =
    appendedDigits.length >= CODE_LENGTH ||
    (previousCode.length === CODE_LENGTH && appendedDigits.length > 0);
  return (isReplacement ? appendedDigits : digits).slice(0, CODE_LENGTH);
}

/** One transparent input over six boxes, so that paste, autofill and screen readers see a single field. */
export function CodeField({ code, error, onChange }: Props) {
  const { input, tones } = usePalette();
  const [isFocused, setIsFocused] = useState(false);

  function getBorderColor(index: number) {
    if (error) return tones.danger.foreground;
    return isFocused && index === code.length ? tones.accent.foreground : input;
  }

  return (
    <Field label="Code" error={error} hint="It works once, for 10 minutes.">
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[styles.box, { backgroundColor: input, borderColor: getBorderColor(index) }]}
            >
              <AppText variant="title" maxFontSizeMultiplier={1.3}>
                {code[index]}
              </AppText>
            </View>
          ))}
        </View>
        <AppTextInput
          aria-label="Code"
          value={code}
          onChangeText={(text) => onChange(parseCode(text, code))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 6 },
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.icon,
    borderWidth: 1.5,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less. This also hides the caret,
  // which `caretHidden` would do at the cost of Android's Paste menu.
  input: { color: 'transparent', opacity: 0.02 },
});
