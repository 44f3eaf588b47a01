import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH = 340;

/** True on a narrow phone, and on any phone whose text size leaves as little room. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}
