import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { FIXED_COLORS, GUTTER, RADIUS } from '../../theme';

const CORNERS_PATH =
  'M2 24V14A12 12 0 0 1 14 2H24 M76 2H86A12 12 0 0 1 98 14V24 ' +
  'M98 76V86A12 12 0 0 1 86 98H76 M24 98H14A12 12 0 0 1 2 86V76';

export function ScanFrame() {
  return (
    <View style={styles.area}>
      <View style={styles.frame}>
        <Svg aria-hidden viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={FIXED_COLORS.onDark}
            strokeWidth={2.2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={styles.hint}>
        <AppText variant="caption" color={FIXED_COLORS.onDark} maxFontSizeMultiplier={1.3}>
          Point at the QR code on the machine
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    paddingHorizontal: GUTTER,
    paddingBottom: 16,
    overflow: 'hidden',
  },
  frame: { width: 240, height: 240, flexShrink: 1 },
  hint: {
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.scrim,
  },
});
