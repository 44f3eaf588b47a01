import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../theme';
import { AppText } from './AppText';
import { ArrowRight2Icon } from './icons';
import { SpringPressable } from './SpringPressable';
import { useIsCompact } from './useIsCompact';

interface Props {
  title: string;
  subtitle?: string | null;
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Defaults to `accessory`, or else to a chevron when the row is pressable. */
  trailing?: ReactNode;
  /** A badge or button at the end of the row, or below the text where both do not fit. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  subtitleLineCount,
  leading,
  trailing,
  accessory,
  onPress,
}: Props) {
  const palette = usePalette();
  const isCompact = useIsCompact();
  const chevron = onPress && <ArrowRight2Icon size={16} color={palette.secondaryText} />;
  // A pressable row leads to the full text; a static row is the only place that shows it.
  const numberOfLines = onPress ? 2 : undefined;
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="strong" numberOfLines={numberOfLines}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" numberOfLines={subtitleLineCount ?? numberOfLines}>
            {subtitle}
          </AppText>
        )}
        {isCompact && !!accessory && <View style={styles.stackedAccessory}>{accessory}</View>}
      </View>
      {trailing ?? (accessory && !isCompact ? accessory : chevron)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <SpringPressable onPress={onPress} style={styles.row}>
      {content}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 64, paddingVertical: 12 },
  text: { flex: 1 },
  stackedAccessory: { alignItems: 'flex-start', marginTop: 6 },
});
