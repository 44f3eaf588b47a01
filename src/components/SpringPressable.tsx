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
  const interpolatePress = (outputRange: [number, number]) =>
    pressProgress.interpolate({ inputRange: [0, 1], outputRange });

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[
        style,
        {
          // After the native driver has set the opacity, iOS ignores a static value for it.
          opacity: interpolatePress(pressableProps.disabled ? [0.45, 0.45] : [1, 0.8]),
          transform: [{ scale: interpolatePress([1, isMotionReduced ? 1 : 0.97]) }],
        },
      ]}
    />
  );
}
