import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 4;

/** Magnifies `children` around the pinch's start point, until the fingers lift. */
export function PinchZoomView({ children }: { children: ReactNode }) {
  const scale = useSharedValue(1);
  const origin = useSharedValue([0, 0, 0]);
  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => origin.set([focalX, focalY, 0]))
    .onUpdate((event) => scale.set(clamp(event.scale, 1, MAX_SCALE)))
    .onFinalize(() => scale.set(withTiming(1)));
  const zoomStyle = useAnimatedStyle(() => ({
    transformOrigin: origin.get(),
    transform: [{ scale: scale.get() }],
  }));
  return (
    <GestureDetector gesture={pinch} touchAction="pan-x">
      <Animated.View style={[{ flex: 1 }, zoomStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
