import type { ReactElement } from 'react';

import { WriteErrorBanner } from '@/core/components';
import { Banner } from '@/ui';

interface SlotErrorBannerProps {
  isSlotTaken: boolean;
  error: Error | null;
}

export function SlotErrorBanner({ isSlotTaken, error }: SlotErrorBannerProps): ReactElement {
  if (isSlotTaken) return <Banner tone="warning" lead="Slot just taken." message="Choose another time." />;
  return <WriteErrorBanner error={error} />;
}
