import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FIXED_COLORS, GUTTER } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ArrowLeft2Icon } from './icons';

const GRADIENT = ['rgba(0, 0, 0, 0.8)', 'rgba(0, 0, 0, 0.55)', 'rgba(0, 0, 0, 0)'] as const;

interface Props {
  title: string;
  onBack: () => void;
  trailing?: ReactNode;
}

/** The header over a camera view or a full-screen photo. */
export function OverlayHeader({ title, onBack, trailing }: Props) {
  const paddingTop = useSafeAreaInsets().top + 14;
  return (
    <LinearGradient
      colors={GRADIENT}
      locations={[0, 0.65, 1]}
      style={[styles.header, { paddingTop }]}
    >
      <StatusBar style="light" />
      <IconButton
        variant="overlay"
        icon={ArrowLeft2Icon}
        accessibilityLabel="Back"
        onPress={onBack}
      />
      <AppText
        variant="heading"
        role="heading"
        color={FIXED_COLORS.onDark}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </AppText>
      {trailing}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingBottom: 32,
  },
  title: { flex: 1 },
});
