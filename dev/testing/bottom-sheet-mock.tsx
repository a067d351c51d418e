import { Portal } from '@gorhom/portal';
import { type PropsWithChildren, type Ref, useImperativeHandle } from 'react';
import { View } from 'react-native';

export { PortalProvider as BottomSheetModalProvider } from '@gorhom/portal';

/** Renders outside the screen, as on a phone. The library's own mock renders in place. */
export function BottomSheetModal({ ref, children }: PropsWithChildren<{ ref: Ref<unknown> }>) {
  useImperativeHandle(ref, () => ({ present: jest.fn(), dismiss: jest.fn() }), []);

  return (
    <Portal>
      <View>{children}</View>
    </Portal>
  );
}
