import { useWindowDimensions } from 'react-native';

/** The narrowest window, at 100% text size, that fits a name beside three columns of figures. */
const MIN_WINDOW_WIDTH = 375;

export const COLUMN_WIDTHS = { gauge: 58, fuse: 46, length: 50 };

export function useHasColumns(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return fontScale <= 1 && width >= MIN_WINDOW_WIDTH;
}
