import { useState } from 'react';

import type { SheetStateProps } from './sheet';

type SheetState = { open: () => void; close: () => void; props: SheetStateProps };

/** Holds the open state of one sheet. Spread `props` onto the sheet. */
export function useSheetState(): SheetState {
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return { open: () => setIsOpen(true), close, props: { isOpen, onClose: close } };
}
