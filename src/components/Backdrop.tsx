import { useId, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { usePalette } from '../theme';

const GLOW_RADIUS = 440;

/** The canvas of every screen: the background color with a warm glow in the top right corner. */
export function Backdrop({ children }: { children?: ReactNode }) {
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const gradientId = useId();
  return (
    <View style={[styles.canvas, { backgroundColor: palette.background }]}>
      <Svg aria-hidden width={width} height={GLOW_RADIUS} style={styles.glow}>
        <Defs>
          <RadialGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            cx={width}
            cy={0}
            fx={width}
            fy={0}
            r={GLOW_RADIUS}
          >
            <Stop offset={0} stopColor={palette.glow} />
            <Stop offset={1} stopColor={palette.glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={width} height={GLOW_RADIUS} fill={`url(#${gradientId})`} />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  glow: { position: 'absolute', pointerEvents: 'none' },
});
