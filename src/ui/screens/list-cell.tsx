import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The container of a list row. A layout event can arrive after the row has moved to another index, and FlashList
 * throws if the handler's index no longer exists, so the event goes to the latest handler.
 */
export function ListCell({ onLayout, ...viewProps }: ViewProps): ReactElement {
  const latestOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    latestOnLayout.current = onLayout;
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => latestOnLayout.current?.(event)} />;
}
