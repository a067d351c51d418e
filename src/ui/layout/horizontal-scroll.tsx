import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { sizes, spacing, type SpacingName } from '../theme';

type HorizontalScrollProps = ScrollViewProps & { gap?: SpacingName; ref?: Ref<ScrollView> };

/** A row that scrolls sideways and extends through the page margins to the screen edges. */
export function HorizontalScroll({ gap = 'md', ...scrollViewProps }: HorizontalScrollProps): ReactElement {
  return (
    <ScrollView
      {...scrollViewProps}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.content, { gap: spacing[gap] }]}
    />
  );
}

// A ScrollView clips its content, so the vertical padding keeps shadows and hit slop inside its bounds.
const styles = StyleSheet.create({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -sizes.pageMargin,
    marginVertical: -spacing.xs,
  },
  content: { paddingHorizontal: sizes.pageMargin, paddingVertical: spacing.xs },
});
