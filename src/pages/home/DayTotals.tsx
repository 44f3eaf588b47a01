import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { Home } from '../../db/home';
import { RADIUS, usePalette } from '../../theme';

export function DayTotals({ home }: { home: Home }) {
  const backgroundColor = usePalette().card;
  const totals = [
    { label: 'Sealed today', count: home.sealedTodayCount },
    { label: 'Lines restocked', count: home.restockLineTodayCount },
    { label: 'Drafts', count: home.draftCount },
  ];
  return (
    <View style={styles.row}>
      {totals.map(({ label, count }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${count}`}
          style={[styles.tile, { backgroundColor }]}
        >
          <AppText variant="caption" maxFontSizeMultiplier={1.2} style={styles.label}>
            {label}
          </AppText>
          <AppText variant="heading" maxFontSizeMultiplier={1.4}>
            {count}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  tile: {
    flex: 1,
    justifyContent: 'space-between',
    gap: 2,
    paddingLeft: 13,
    paddingRight: 4,
    paddingVertical: 12,
    borderRadius: RADIUS.card,
  },
  label: { fontSize: 12, lineHeight: 16, letterSpacing: -0.2 },
});
