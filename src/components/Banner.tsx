import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, usePalette, type Tone } from '../theme';
import { AppText } from './AppText';
import { ArrowRight2Icon, InfoCircleIcon, type Icon } from './icons';
import { SpringPressable } from './SpringPressable';

export interface BannerProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: Icon;
  onPress?: () => void;
  /** Shown at the end of a pressable banner. */
  actionIcon?: Icon;
  children?: ReactNode;
}

export function Banner({
  tone,
  title,
  message,
  icon: BannerIcon = InfoCircleIcon,
  onPress,
  actionIcon: ActionIcon = ArrowRight2Icon,
  children,
}: BannerProps) {
  const { foreground, tint } = usePalette().tones[tone];
  const style = [styles.banner, { backgroundColor: tint }];
  const content = (
    <>
      <BannerIcon size={22} color={foreground} />
      <View style={styles.text}>
        <AppText variant="strong" tone={tone}>
          {title}
        </AppText>
        {!!message && (
          <AppText variant="caption" tone={tone}>
            {message}
          </AppText>
        )}
        {children}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View role={tone === 'danger' ? 'alert' : undefined} aria-live="polite" style={style}>
        {content}
      </View>
    );
  }
  return (
    <SpringPressable onPress={onPress} style={style}>
      {content}
      <ActionIcon size={18} color={foreground} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1 },
});
