import { useWindowDimensions } from 'react-native';

import { sizes } from '@/lib/theme';

/** True on a small phone, and on any phone at a large text size. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < sizes.regularWidth;
}
