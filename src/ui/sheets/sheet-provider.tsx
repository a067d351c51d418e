import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';

import { Column } from '../layout/flex';
import { useHasOpenSheet } from './sheet-stack';

/** Hosts the sheets, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const hasOpenSheet = useHasOpenSheet();

  return (
    <BottomSheetModalProvider>
      {/* A collapsable view exists natively only while hidden, so each sheet would re-parent the navigator. */}
      <Column flex={1} collapsable={false} aria-hidden={hasOpenSheet}>
        {children}
      </Column>
    </BottomSheetModalProvider>
  );
}
