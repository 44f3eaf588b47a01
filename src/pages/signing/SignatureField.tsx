import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { useServices } from '../../services/ServicesContext';
import { FIXED_COLORS, LIGHT_PALETTE, RADIUS, usePalette } from '../../theme';
import type { SignatureState } from './useSignature';

interface Props {
  signature: SignatureState;
  accessibilityLabel: string;
  statement: string;
  error?: string;
}

export function SignatureField({ signature, accessibilityLabel, statement, error }: Props) {
  const { SignaturePad } = useServices();
  const palette = usePalette();
  const visibleError = signature.isEmpty ? error : undefined;
  const borderColor = visibleError ? palette.tones.danger.foreground : palette.divider;
  return (
    <View style={styles.field}>
      <Field label="Signature" error={visibleError} hint={statement}>
        <View style={[styles.paper, { borderColor }]}>
          <View style={styles.baseline}>
            {signature.isEmpty && (
              <AppText
                variant="caption"
                color={LIGHT_PALETTE.secondaryText}
                maxFontSizeMultiplier={1.1}
              >
                Sign here with your finger
              </AppText>
            )}
          </View>
          <SignaturePad
            key={signature.padKey}
            accessibilityLabel={accessibilityLabel}
            onStrokeStart={signature.startStroke}
            onStrokeEnd={signature.endStroke}
            onChange={signature.acceptDrawing}
          />
        </View>
      </Field>
      {!signature.isEmpty && (
        <View style={styles.clearButton}>
          <Button
            variant="link"
            label="Clear"
            accessibilityLabel="Clear the pad"
            onPress={signature.clear}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: 8 },
  paper: {
    height: 160,
    marginTop: 4,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
    backgroundColor: FIXED_COLORS.signaturePaper,
    overflow: 'hidden',
  },
  baseline: {
    position: 'absolute',
    top: 122,
    left: 24,
    right: 24,
    alignItems: 'center',
    paddingTop: 5,
    borderTopWidth: 1,
    borderColor: LIGHT_PALETTE.divider,
  },
  clearButton: { position: 'absolute', top: -6, right: 0 },
});
