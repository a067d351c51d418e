import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { colors } from '../theme';

export type RefreshHandler = () => Promise<unknown>;

/** Returns a pull-to-refresh control that spins until `onRefresh` settles, and never for background refetches. */
export function useRefreshControl(
  onRefresh: RefreshHandler | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }
  const handleRefresh = (): void => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
    />
  );
}
