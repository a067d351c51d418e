import { useId, useLayoutEffect } from 'react';
import { createStore, useStore } from 'zustand';

/** The ids of the open sheets, in the order in which they opened. */
const sheetStack = createStore<{ ids: string[] }>(() => ({ ids: [] }));

/** Keeps a sheet on the stack while the calling component is mounted, and returns the sheet's id. */
export function useSheetStackEntry(): string {
  const sheetId = useId();

  useLayoutEffect(() => {
    sheetStack.setState(({ ids }) => ({ ids: [...ids, sheetId] }));
    return () => sheetStack.setState(({ ids }) => ({ ids: ids.filter((id) => id !== sheetId) }));
  }, [sheetId]);

  return sheetId;
}

export function useHasOpenSheet(): boolean {
  return useStore(sheetStack, ({ ids }) => ids.length > 0);
}

/** False while another sheet covers the sheet, and during its exit animation. */
export function useIsTopSheet(sheetId: string): boolean {
  return useStore(sheetStack, ({ ids }) => ids.at(-1) === sheetId);
}
