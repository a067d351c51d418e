import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../layout/flex';
import { useScreenInsets } from '../layout/use-screen-insets';
import { colors, sizes, spacing } from '../theme';

export function ScreenFooter({ children }: { children: ReactNode }): ReactElement | null {
  const insets = useScreenInsets();
  if (!children) {
    return null;
  }
  return (
    <Column gap="sm" style={[styles.footer, { paddingBottom: insets.bottom }]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: sizes.pageMargin,
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
});
