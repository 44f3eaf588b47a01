import { useState } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface Props extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: dims while pressed and, unless motion is reduced, shrinks on a spring. */
export function SpringPressable({ style, ...pressableProps }: Props) {
  const [pressProgress] = useState(() => new Animated.Value(0));
  const isMotionReduced = useReducedMotion();

  const animatePress = (toValue: number) =>
    Animated.spring(pressProgress, { toValue, speed: 36, useNativeDriver: true }).start();
  const interpolatePress = (pressedValue: number) =>
    pressProgress.interpolate({ inputRange: [0, 1], outputRange: [1, pressedValue] });

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[
        style,
        {
          opacity: pressableProps.disabled ? 0.45 : interpolatePress(0.8),
          transform: [{ scale: interpolatePress(isMotionReduced ? 1 : 0.97) }],
        },
      ]}
    />
  );
}
