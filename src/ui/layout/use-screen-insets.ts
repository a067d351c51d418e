import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme';

type ScreenInsets = {
  /** Distance from the top edge that clears the status bar. */
  top: number;
  /** Distance from the bottom edge that clears the home indicator or the navigation bar. */
  bottom: number;
  /** Distance from the bottom edge to the top of the floating tab bar. */
  tabBar: number;
};

export function useScreenInsets(): ScreenInsets {
  const safeArea = useSafeAreaInsets();
  const top = Math.max(safeArea.top, spacing.md) + spacing.sm;
  const bottom = Math.max(safeArea.bottom, spacing.md) + spacing.xs;
  return { top, bottom, tabBar: bottom + sizes.tabBar };
}
