import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { ScreenFooter } from './screen-footer';
import { ScreenFrame, type ScreenSlots } from './screen-frame';
import { useContentPadding } from './use-content-padding';
import { useRefreshControl, type RefreshHandler } from './use-refresh-control';

export type ScreenProps = ScreenSlots & {
  /** Pads the content so that it clears the floating tab bar. */
  isTab?: boolean;
  onRefresh?: RefreshHandler;
  children: ReactNode;
};

export function Screen({ header, banner, footer, isTab, onRefresh, children }: ScreenProps): ReactElement {
  const contentPadding = useContentPadding({ isTab, hasFooter: Boolean(footer) });
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScreenFrame header={header} banner={banner}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, contentPadding]}
      >
        {children}
      </ScrollView>
      <ScreenFooter>{footer}</ScreenFooter>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg },
});
