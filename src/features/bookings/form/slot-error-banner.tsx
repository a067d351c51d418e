import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactElement } from 'react';

import { OfflineError } from '@/core/api';
import { WriteErrorBanner } from '@/core/components';
import { useIsOnline } from '@/core/queries/use-is-online';
import { Banner } from '@/ui';

interface SlotErrorBannerProps {
  isSlotTaken: boolean;
  error: Error | null;
}

export function SlotErrorBanner({ isSlotTaken, error }: SlotErrorBannerProps): ReactElement {
  const isOnline = useIsOnline();
  if (!isOnline || error instanceof OfflineError) {
    return (
      <Banner
        tone="warning"
        icon={WifiSlashIcon}
        lead="You're offline."
        message="Your choices stay here until you can book."
      />
    );
  }
  if (isSlotTaken) return <Banner tone="warning" lead="Slot just taken." message="Choose another time." />;
  return <WriteErrorBanner error={error} />;
}
