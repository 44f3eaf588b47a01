import { StyleSheet, View } from 'react-native';

import { RADIUS, usePalette } from '../theme';
import { AppText } from './AppText';

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => [...word][0]?.toUpperCase()).join('');
}

export function Avatar({ name, size = 48 }: { name: string; size?: number }) {
  const backgroundColor = usePalette().tones.accent.tint;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <AppText variant="strong" tone="accent" maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
