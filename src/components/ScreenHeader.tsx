import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ArrowLeft2Icon } from './icons';

interface Props {
  title: string;
  subtitle?: string;
  /** Adds a back button and makes the title smaller. */
  onBack?: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, leading, trailing }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + 12 }]}>
      {onBack && <IconButton icon={ArrowLeft2Icon} accessibilityLabel="Back" onPress={onBack} />}
      {leading}
      <View style={styles.text}>
        <AppText
          variant={onBack ? 'heading' : 'title'}
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingBottom: 12,
  },
  text: { flex: 1, minHeight: 48, justifyContent: 'center' },
});
