import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { FIXED_COLORS, LIGHT_PALETTE, RADIUS } from '../../theme';

const CANDY_COLORS = ['#F7C75A', '#FF9AA8', '#5FD6A4', '#8CBDF7', '#FF9A5C'];
const HALO_RADII = [112, 156, 200];
const SHELF_TOPS = [24, 60, 96];
const SLOT_LEFTS = [20, 42, 64];
const REPORT_LINES = [
  { top: 42, width: 56 },
  { top: 60, width: 42 },
  { top: 78, width: 50 },
];

const { background, card, divider, primaryButton, tones } = LIGHT_PALETTE;

function VendingMachine() {
  return (
    <G transform="translate(42 20)">
      <Rect x={14} y={166} width={20} height={14} rx={4} fill={primaryButton} />
      <Rect x={98} y={166} width={20} height={14} rx={4} fill={primaryButton} />
      <Rect width={132} height={174} rx={18} fill={tones.accent.tint} />
      <Rect x={11} y={12} width={78} height={120} rx={10} fill={primaryButton} />
      {SHELF_TOPS.map((top, shelfIndex) => (
        <G key={top}>
          {SLOT_LEFTS.map((left, slotIndex) => (
            <Rect
              key={left}
              x={left}
              y={top}
              width={16}
              height={22}
              rx={shelfIndex === 1 ? 8 : 4}
              fill={CANDY_COLORS[(shelfIndex * 3 + slotIndex) % CANDY_COLORS.length]}
            />
          ))}
          <Rect
            x={17}
            y={top + 24}
            width={66}
            height={2.5}
            rx={1}
            fill={tones.neutral.foreground}
          />
        </G>
      ))}
      <Rect x={97} y={14} width={25} height={25} rx={6} fill={card} />
      <Path d="M101 18h7v7h-7zM111 18h7v7h-7zM101 28h7v7h-7zM113 30h4v4h-4z" fill={primaryButton} />
      <Rect x={22} y={143} width={56} height={18} rx={7} fill={primaryButton} />
    </G>
  );
}

function SealedReport() {
  return (
    <G transform="translate(156 54) rotate(6)">
      <Rect x={-4} y={4} width={112} height={134} rx={14} fill={primaryButton} opacity={0.2} />
      <Rect width={112} height={134} rx={14} fill={card} />
      <Rect x={14} y={16} width={48} height={8} rx={4} fill={primaryButton} />
      {REPORT_LINES.map(({ top, width }) => (
        <G key={top}>
          <Circle cx={20} cy={top} r={6} fill={tones.success.tint} />
          <Path
            d={`M17.2 ${top}l2 2 3.6-4`}
            stroke={tones.success.foreground}
            strokeWidth={1.6}
            strokeLinecap="round"
            fill="none"
          />
          <Rect x={32} y={top - 3} width={width} height={6} rx={3} fill={divider} />
        </G>
      ))}
      <Path
        d="M15 117c5-18 12-22 10-6-1 10 6-12 10-6s3 7 8 1 4 5 9 2 10-3 16-3"
        stroke={FIXED_COLORS.signatureInk}
        strokeWidth={2}
        strokeLinecap="round"
        fill="none"
      />
      <Circle cx={102} cy={112} r={24} fill={background} />
      <Circle cx={102} cy={112} r={20} fill={tones.success.foreground} />
      <Path
        d="M93 112l6.5 6.5 12-13"
        stroke={card}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </G>
  );
}

/** A decorative picture that takes the height which the form leaves. */
export function SignInHero() {
  return (
    <View aria-hidden style={styles.hero}>
      <LinearGradient
        colors={FIXED_COLORS.brandGradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Svg viewBox="16 0 288 220" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        {HALO_RADII.map((radius) => (
          <Circle key={radius} cx={160} cy={110} r={radius} fill={card} opacity={0.06} />
        ))}
        <VendingMachine />
        <SealedReport />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, minHeight: 140, borderRadius: RADIUS.card, overflow: 'hidden' },
});
