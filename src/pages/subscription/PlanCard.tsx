import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { CloudIcon } from '../../components/icons';
import type { Plan } from '../../domain/entitlement';
import { FIXED_COLORS, RADIUS, ThemeProvider } from '../../theme';
import { useSubscriptionSummary } from './useSubscriptionSummary';

export function PlanCard({ plan }: { plan?: Plan }) {
  const { label, tone, detail } = useSubscriptionSummary();
  const price = [plan?.price, plan?.period].filter(Boolean).join(' / ');
  return (
    <LinearGradient
      colors={FIXED_COLORS.planGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <View style={styles.topRow}>
        <View style={styles.iconTile}>
          <CloudIcon size={28} variant="Bold" color={FIXED_COLORS.onDark} />
        </View>
        {/* The card is dark in both schemes, so its badge is light in both. */}
        <ThemeProvider preference="light">
          <Badge label={label} tone={tone} />
        </ThemeProvider>
      </View>
      <View style={styles.name}>
        <AppText variant="heading" color={FIXED_COLORS.onDark}>
          Vendseal Cloud
        </AppText>
        <AppText variant="caption" color={FIXED_COLORS.onDarkSecondary}>
          One plan for your whole team
        </AppText>
      </View>
      {!!(detail || price) && (
        <View style={styles.terms}>
          {!!detail && (
            <AppText variant="caption" color={FIXED_COLORS.onDark}>
              {detail}
            </AppText>
          )}
          {!!price && (
            <AppText variant="strong" color={FIXED_COLORS.onDark}>
              {price}
            </AppText>
          )}
        </View>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: 20, borderRadius: RADIUS.card },
  topRow: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  iconTile: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: FIXED_COLORS.onDarkFill,
  },
  name: { gap: 2 },
  terms: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: FIXED_COLORS.onDarkFill,
  },
});
