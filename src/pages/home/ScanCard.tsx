import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ScanBarcodeIcon } from '../../components/icons';
import { SpringPressable } from '../../components/SpringPressable';
import { FIXED_COLORS, RADIUS } from '../../theme';

export function ScanCard() {
  const navigation = useNavigation();
  return (
    <SpringPressable aria-label="Scan a machine" onPress={() => navigation.navigate('Scanner')}>
      <LinearGradient
        colors={FIXED_COLORS.brandGradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.card}
      >
        <View style={styles.text}>
          <AppText variant="heading" color={FIXED_COLORS.onDark} maxFontSizeMultiplier={1.4}>
            Scan a machine
          </AppText>
          <AppText variant="caption" color={FIXED_COLORS.onDark}>
            See its last visit and start a report
          </AppText>
        </View>
        <View style={styles.iconTile}>
          <ScanBarcodeIcon size={36} color={FIXED_COLORS.onDark} />
        </View>
      </LinearGradient>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 20,
    paddingVertical: 22,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, gap: 3 },
  iconTile: {
    width: 62,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    backgroundColor: FIXED_COLORS.onDarkFill,
  },
});
