import { useMemo, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { SheetTextInputContext, type SheetTextInput } from './fields/text-input-context';
import { DoubleTapGuard } from './motion/double-tap-guard';
import { SheetProvider } from './sheets/sheet-provider';
import { ToastProvider } from './toast/toast-provider';

type UiProviderProps = {
  /** The input component that text fields use inside a Sheet: BottomSheetTextInput on a phone. */
  sheetTextInput: SheetTextInput;
  children: ReactNode;
};

/** Hosts sheets and toasts. Any context that sheet content reads must be provided above this component. */
export function UiProvider({ sheetTextInput, children }: UiProviderProps): ReactElement {
  const sheetInputValue = useMemo(() => ({ sheetTextInput }), [sheetTextInput]);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <SheetTextInputContext value={sheetInputValue}>
          <DoubleTapGuard>
            <ToastProvider>
              <SheetProvider>{children}</SheetProvider>
            </ToastProvider>
          </DoubleTapGuard>
        </SheetTextInputContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
