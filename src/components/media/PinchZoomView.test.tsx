import { render, screen, waitFor } from '@testing-library/react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

import { PinchZoomView } from './PinchZoomView';

it.each([
  [0.5, 1],
  [2, 2],
  [9, 4],
])('magnifies a pinch of %d by %d', async (scale, expectedScale) => {
  render(<PinchZoomView />, { wrapper: GestureHandlerRootView });

  screen.UNSAFE_getByType(GestureDetector).props.gesture.handlers.onUpdate({ scale });

  await waitFor(() =>
    expect(screen.UNSAFE_getAllByType('View').at(-1)).toHaveAnimatedStyle({
      transform: [{ scale: expectedScale }],
    }),
  );
});
