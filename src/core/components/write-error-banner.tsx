import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactElement } from 'react';

import { getErrorMessage, OfflineError } from '@/core/api';
import { Banner } from '@/ui';

/** Explains why a form's mutation failed. Renders nothing while `error` is null. */
export function WriteErrorBanner({ error }: { error: Error | null }): ReactElement | null {
  if (error === null) return null;
  if (error instanceof OfflineError) {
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
