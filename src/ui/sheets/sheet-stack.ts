import { useEffectEvent, useId, useLayoutEffect } from 'react';
import { createStore, useStore } from 'zustand';

interface SheetEntry {
  id: string;
  onClose: () => void;
}

/** The open sheets, in the order in which they opened. */
const sheetStack = createStore<{ entries: SheetEntry[] }>(() => ({ entries: [] }));

/** Keeps a sheet on the stack while the calling component is mounted, and returns the sheet's id. */
export function useSheetStackEntry(onClose: () => void): string {
  const sheetId = useId();
  const handleClose = useEffectEvent(onClose);

  useLayoutEffect(() => {
    const entry: SheetEntry = { id: sheetId, onClose: () => handleClose() };
    sheetStack.setState(({ entries }) => ({ entries: [...entries, entry] }));
    return () =>
      sheetStack.setState(({ entries }) => ({ entries: entries.filter(({ id }) => id !== sheetId) }));
  }, [sheetId]);

  return sheetId;
}

export function closeAllSheets(): void {
  sheetStack.getState().entries.forEach((entry) => entry.onClose());
}

export function useHasOpenSheet(): boolean {
  return useStore(sheetStack, ({ entries }) => entries.length > 0);
}

/** False while another sheet covers the sheet, and during its exit animation. */
export function useIsTopSheet(sheetId: string): boolean {
  return useStore(sheetStack, ({ entries }) => entries.at(-1)?.id === sheetId);
}
