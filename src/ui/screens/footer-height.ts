import { createStore, useStore } from 'zustand';

const footerStore = createStore<{ height: number }>(() => ({ height: 0 }));

export function setFooterHeight(height: number): void {
  footerStore.setState({ height });
}

/** The height of the focused screen's footer, or 0 when it has none. */
export function useFooterHeight(): number {
  return useStore(footerStore, ({ height }) => height);
}
