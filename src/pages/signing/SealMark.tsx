import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ShieldTickIcon } from '../../components/icons';
import { RADIUS, usePalette } from '../../theme';

/** A shield that springs into place like a stamp. */
export function SealMark({ onSettled }: { onSettled: () => void }) {
  const palette = usePalette();
  const { foreground } = palette.tones.success;
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const reportSettled = useEffectEvent(onSettled);

  useEffect(() => {
    const animation = Animated.spring(progress, { toValue: 1, friction: 6, useNativeDriver: true });
    animation.start(() => reportSettled());
    return () => animation.stop();
  }, [progress]);

  const scale = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [isMotionReduced ? 1 : 1.8, 1],
  });
  const ringStyle = [styles.ring, { backgroundColor: `${foreground}14` }];
  return (
    <Animated.View aria-hidden style={[ringStyle, { opacity: progress, transform: [{ scale }] }]}>
      <View style={ringStyle}>
        <View style={[styles.seal, { backgroundColor: foreground }]}>
          <ShieldTickIcon size={48} variant="Bold" color={palette.card} />
        </View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', padding: 16, borderRadius: RADIUS.pill },
  seal: { padding: 24, borderRadius: RADIUS.pill },
});
