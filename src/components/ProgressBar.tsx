import { StyleSheet, View } from 'react-native';

import { RADIUS, usePalette, type Tone } from '../theme';

interface Props {
  completedCount: number;
  totalCount: number;
  accessibilityLabel: string;
  tone?: Tone;
}

export function ProgressBar({
  completedCount,
  totalCount,
  accessibilityLabel,
  tone = 'info',
}: Props) {
  const { foreground } = usePalette().tones[tone];
  const percentage = (100 * completedCount) / Math.max(totalCount, 1);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount}
      style={[styles.track, { backgroundColor: `${foreground}29` }]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: foreground }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, marginTop: 8, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.pill },
});
