import type { ViewStyle } from 'react-native';

import { useScreenInsets } from '../layout/use-screen-insets';
import { sizes, spacing } from '../theme';

type ContentPaddingOptions = { isTab?: boolean; hasFooter: boolean };

/** Returns the page margins, with a bottom padding that clears the tab bar or the home indicator. */
export function useContentPadding({ isTab = false, hasFooter }: ContentPaddingOptions): ViewStyle {
  const insets = useScreenInsets();
  const bottomInset = isTab ? insets.tabBar : insets.bottom;
  return {
    paddingHorizontal: sizes.pageMargin,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg + (hasFooter ? 0 : bottomInset),
  };
}
