import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.5;

/** True at the system's accessibility text sizes, where side-by-side text would break inside words. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
