import { StyleSheet, View } from 'react-native';

import { RADIUS, usePalette, type Tone } from '../theme';
import { AppText } from './AppText';
import type { Icon } from './icons';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: Icon;
}

export function Badge({ label, tone = 'accent', icon: BadgeIcon }: BadgeProps) {
  const { foreground, tint } = usePalette().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      {BadgeIcon && <BadgeIcon size={13} color={foreground} variant="Bold" />}
      <AppText variant="badge" tone={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
  },
});
