import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../layout/flex';
import { useMeasuredHeight } from '../layout/use-measured-height';
import { useScreenInsets } from '../layout/use-screen-insets';
import { colors, sizes, spacing } from '../theme';
import { setFooterHeight } from './footer-height';

export function ScreenFooter({ children }: { children: ReactNode }): ReactElement | null {
  return children ? <VisibleFooter>{children}</VisibleFooter> : null;
}

function VisibleFooter({ children }: { children: ReactNode }): ReactElement {
  const insets = useScreenInsets();
  const [height, handleLayout] = useMeasuredHeight();

  useFocusEffect(
    useCallback(() => {
      setFooterHeight(height);
      return () => setFooterHeight(0);
    }, [height]),
  );

  return (
    <Column gap="sm" onLayout={handleLayout} style={[styles.footer, { paddingBottom: insets.bottom }]}>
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
