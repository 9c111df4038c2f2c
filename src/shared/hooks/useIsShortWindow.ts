import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 640;

/** True when secondary content would push a screen's controls out of view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
