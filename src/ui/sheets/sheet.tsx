import { BottomSheetBackdrop, BottomSheetModal, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';

import { IsInsideSheetContext } from '../fields/text-input-context';
import { useScreenInsets } from '../layout/use-screen-insets';
import { colors, durationsMs, radii, spacing } from '../theme';
import { SheetContent, type SheetContentProps } from './sheet-content';
import { useSheetStackEntry } from './sheet-stack';
import { useSheetPresentation } from './use-sheet-presentation';

const ANIMATION_CONFIG = { duration: durationsMs.enter, easing: Easing.out(Easing.cubic) };

export type SheetStateProps = { isOpen: boolean; onClose: () => void };

type SheetProps = SheetStateProps &
  SheetContentProps & {
    /** False ignores swipes and backdrop taps, to protect typed text. Close and Back still call `onClose`. */
    isDismissible?: boolean;
    /** False leaves vertical drags to the content, such as picker wheels. The handle still drags the sheet. */
    isContentDraggable?: boolean;
  };

/** A modal bottom sheet. Its content mounts on each opening, and sees only contexts provided above UiProvider. */
export function Sheet({ isOpen, ...sheetProps }: SheetProps): ReactElement | null {
  return isOpen ? <PresentedSheet {...sheetProps} /> : null;
}

function PresentedSheet({
  isDismissible = true,
  isContentDraggable = true,
  ...contentProps
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const sheetId = useSheetStackEntry(contentProps.onClose);
  const modalRef = useSheetPresentation(contentProps.onClose);
  const insets = useScreenInsets();

  function handleDismiss(): void {
    // After unmounting, the ref is null: the parent closed this sheet and may have opened another.
    if (modalRef.current) {
      contentProps.onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top}
      animationConfigs={ANIMATION_CONFIG}
      enablePanDownToClose={isDismissible}
      enableContentPanningGesture={isContentDraggable}
      keyboardBlurBehavior="restore"
      backdropComponent={isDismissible ? DismissibleBackdrop : StaticBackdrop}
      backgroundComponent={null}
      handleComponent={Handle}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={styles.sheet}
    >
      <IsInsideSheetContext value>
        <SheetContent {...contentProps} sheetId={sheetId} />
      </IsInsideSheetContext>
    </BottomSheetModal>
  );
}

const BACKDROP_PROPS = {
  appearsOnIndex: 0,
  disappearsOnIndex: -1,
  opacity: 0.38,
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  accessibilityHint: null,
};

function DismissibleBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} {...BACKDROP_PROPS} pressBehavior="close" />;
}

function StaticBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} {...BACKDROP_PROPS} pressBehavior="none" />;
}

function Handle(): ReactElement {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
});
