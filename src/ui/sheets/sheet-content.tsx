import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../buttons/icon-button';
import { Column, Row } from '../layout/flex';
import { useMeasuredHeight } from '../layout/use-measured-height';
import { useScreenInsets } from '../layout/use-screen-insets';
import { AppText } from '../text/app-text';
import { colors, sizes, spacing } from '../theme';
import { useIsTopSheet } from './sheet-stack';

export type SheetContentProps = {
  title: string;
  onClose: () => void;
  /** Content between the title and the Close button. */
  titleTrailing?: ReactNode;
  /** Stays visible while `children` scroll. */
  footer?: ReactNode;
  children: ReactNode;
};

export function SheetContent({
  sheetId,
  title,
  onClose,
  titleTrailing,
  footer,
  children,
}: SheetContentProps & { sheetId: string }): ReactElement {
  const isTopSheet = useIsTopSheet(sheetId);
  const insets = useScreenInsets();
  // The sheet takes its height from the scroll content, so the footer overlays padding of the same height.
  const [footerHeight, handleFooterLayout] = useMeasuredHeight();
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      aria-hidden={!isTopSheet}
      onAccessibilityEscape={onClose}
      style={[styles.dialog, !isTopSheet && styles.inactive]}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column gap="md" style={[styles.content, { paddingBottom: footer ? footerHeight : insets.bottom }]}>
          <Row gap="sm">
            <Column flex={1}>
              <AppText variant="heading" role="heading">
                {title}
              </AppText>
            </Column>
            {titleTrailing}
            <IconButton icon={XIcon} iconWeight="bold" label="Close" onPress={onClose} />
          </Row>
          <Column gap="lg">{children}</Column>
        </Column>
      </BottomSheetScrollView>
      {Boolean(footer) && (
        <Column
          gap="sm"
          onLayout={handleFooterLayout}
          style={[styles.footer, { paddingBottom: insets.bottom }]}
        >
          {footer}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: { flex: 1 },
  // A second tap during the exit animation would repeat the action.
  inactive: { pointerEvents: 'none' },
  content: { paddingHorizontal: sizes.pageMargin },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: sizes.pageMargin,
    paddingTop: spacing.lg,
    backgroundColor: colors.background,
  },
});
