import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 640;

/** True when a large illustration would push a screen's controls out of view. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
