import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactElement } from 'react';

import { isUnavailableError, OfflineError } from '@/core/api';
import { useIsOnline } from '@/core/queries/use-is-online';
import { formatTimeAgo, useNow } from '@/core/time';
import { Banner } from '@/ui';

import type { QueryState } from './query-view';

/** Says how old a screen's cached content is, while the phone is offline or the last refetch failed. */
export function OfflineBanner({ query }: { query: QueryState<unknown> }): ReactElement | null {
  const isOnline = useIsOnline();
  const now = useNow();
  if (query.data === undefined || isUnavailableError(query.error)) return null;

  const message = `Last updated ${formatTimeAgo(new Date(query.dataUpdatedAt), now)}.`;
  if (!isOnline || query.error instanceof OfflineError) {
    return <Banner tone="warning" icon={WifiSlashIcon} lead="You're offline." message={message} />;
  }
  if (query.error === null) return null;
  return (
    <Banner
      tone="warning"
      lead="We couldn't refresh this."
      message={message}
      action={{ label: 'Retry', onPress: () => void query.refetch() }}
    />
  );
}
