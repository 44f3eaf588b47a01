import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { FIXED_COLORS, GUTTER } from '../../theme';

const FRAME_SIZE = 230;
const CORNERS_PATH =
  'M1 24V13A12 12 0 0 1 13 1H24 M76 1H87A12 12 0 0 1 99 13V24 ' +
  'M99 76V87A12 12 0 0 1 87 99H76 M24 99H13A12 12 0 0 1 1 87V76';

/** Dims the camera view around a window that stays in place when the panel or the keyboard opens. */
export function ScanFrame({ hasHint }: { hasHint: boolean }) {
  return (
    <View style={styles.area}>
      <View style={styles.window}>
        <Svg aria-hidden viewBox="0 0 100 100" width={FRAME_SIZE} height={FRAME_SIZE}>
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={FIXED_COLORS.onDark}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {hasHint && (
        <AppText
          variant="strong"
          color={FIXED_COLORS.onDark}
          maxFontSizeMultiplier={1.3}
          style={styles.hint}
        >
          Point at the QR code on the machine
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    top: '38%',
    left: 0,
    right: 0,
    alignItems: 'center',
    gap: 18,
    marginTop: -FRAME_SIZE / 2,
  },
  window: { borderRadius: 30, boxShadow: `0 0 0 900px ${FIXED_COLORS.scrim}` },
  hint: { paddingHorizontal: GUTTER, textAlign: 'center' },
});
