import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactElement } from 'react';

import { getErrorMessage, OfflineError } from '@/core/api';
import { useIsOnline } from '@/core/queries/use-is-online';
import { Banner } from '@/ui';

/** Explains why a form's mutation failed. While `error` is null, it only warns that the phone is offline. */
export function WriteErrorBanner({ error }: { error: Error | null }): ReactElement | null {
  const isOnline = useIsOnline();
  if (error === null && isOnline) return null;
  if (error === null || error instanceof OfflineError) {
    return (
      <Banner
        tone="warning"
        icon={WifiSlashIcon}
        lead="You're offline."
        message="Your changes stay here until you can save them."
      />
    );
  }
  return <Banner tone="danger" message={getErrorMessage(error)} />;
}
