import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FIXED_COLORS, HEIGHT, RADIUS, usePalette } from '../theme';
import { AppText } from './AppText';
import type { Icon } from './icons';
import { SpringPressable } from './SpringPressable';
import { useBottomInset } from './useBottomInset';

const NARROW_WINDOW_WIDTH = 360;
/** Scrolled content starts to fade out this far above the bar. */
const FADE_OVERHANG = 20;

interface Props extends Pick<BottomTabBarProps, 'state' | 'navigation'> {
  /** Keyed by route name, which is also the tab's label. */
  icons: Record<string, Icon>;
  /** The round button beside the pill. It shows its icon, or its label when it has none. */
  action: { label: string; icon?: Icon; onPress: () => void };
}

export function PillTabBar({ state, navigation, icons, action }: Props) {
  const { background, tabBar: backgroundColor } = usePalette();
  const bottom = useBottomInset();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  return (
    <>
      <LinearGradient
        colors={[`${background}00`, background]}
        locations={[0, 0.55]}
        style={[styles.fade, { height: bottom + HEIGHT.bar + FADE_OVERHANG }]}
      />
      <View style={[styles.bar, isNarrow && styles.narrowBar, { bottom }]}>
        <View role="tablist" style={[styles.pill, { backgroundColor }]}>
          {state.routes.map((route, index) => {
            const isSelected = index === state.index;
            const color = isSelected ? FIXED_COLORS.onDark : FIXED_COLORS.onDarkSecondary;
            const TabIcon = icons[route.name];
            return (
              <SpringPressable
                key={route.key}
                role="tab"
                aria-selected={isSelected}
                onPress={() => navigation.navigate(route.name)}
                style={[styles.tab, isSelected && styles.selectedTab]}
              >
                {TabIcon && (
                  <TabIcon size={22} color={color} variant={isSelected ? 'Bold' : 'Linear'} />
                )}
                <AppText
                  variant="badge"
                  color={color}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1}
                  style={{ fontSize: isNarrow ? 10 : 11 }}
                >
                  {route.name}
                </AppText>
              </SpringPressable>
            );
          })}
        </View>
        <SpringPressable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          {action.icon ? (
            <action.icon size={26} color={FIXED_COLORS.onDark} />
          ) : (
            <AppText variant="strong" color={FIXED_COLORS.onDark} maxFontSizeMultiplier={1.2}>
              {action.label}
            </AppText>
          )}
        </SpringPressable>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: { position: 'absolute', left: 16, right: 16, flexDirection: 'row', gap: 10 },
  narrowBar: { left: 8, right: 8, gap: 6 },
  pill: {
    flex: 1,
    flexDirection: 'row',
    height: HEIGHT.bar,
    padding: 5,
    borderRadius: RADIUS.pill,
    boxShadow: '0 10px 24px rgba(20, 17, 16, 0.22)',
  },
  tab: {
    flexGrow: 1,
    minWidth: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  selectedTab: { backgroundColor: FIXED_COLORS.onDarkFill, paddingHorizontal: 4 },
  action: {
    minWidth: HEIGHT.bar,
    height: HEIGHT.bar,
    paddingHorizontal: 17,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.brand,
    boxShadow: '0 8px 20px rgba(194, 65, 12, 0.38)',
  },
});
