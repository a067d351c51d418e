import type { ReactElement } from 'react';

import { useSession } from '@/core/session';
import { Banner } from '@/ui';

export function SessionEndBanner(): ReactElement | null {
  const { endReason } = useSession();
  if (endReason === 'expired') {
    return <Banner tone="warning" lead="Your session has ended." message="Sign in again to continue." />;
  }
  if (endReason === 'accountDeleted') {
    return <Banner tone="info" lead="Your account is deleted." message="You're welcome back any time." />;
  }
  return null;
}
