import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '../layout/flex';
import { useScreenInsets } from '../layout/use-screen-insets';
import { colors, sizes, spacing } from '../theme';

export type ScreenSlots = {
  /** Fixed at the top: a TabHeader or a StackHeader. */
  header?: ReactNode;
  /** Fixed under the header. */
  banner?: ReactNode;
  /** Fixed at the bottom. */
  footer?: ReactNode;
};

type ScreenFrameProps = Omit<ScreenSlots, 'footer'> & { children: ReactNode };

export function ScreenFrame({ header, banner, children }: ScreenFrameProps): ReactElement {
  const insets = useScreenInsets();
  return (
    <View style={styles.screen}>
      <Column gap="lg" style={[styles.header, { paddingTop: insets.top }]}>
        {header}
        {banner}
      </Column>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: sizes.pageMargin, paddingBottom: spacing.sm },
});
