import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import type { ReactElement } from 'react';

import type { VetProfile } from '@/core/queries/vet-profile';
import { formatTimeAgo, useNow } from '@/core/time';
import { Badge } from '@/ui';

export function VetStatusBadge({ vet }: { vet: VetProfile }): ReactElement {
  const now = useNow();
  switch (vet.status) {
    case 'pending':
      return <Badge tone="warning" icon={ClockIcon} label={`Sent ${formatTimeAgo(vet.submittedAt, now)}`} />;
    case 'verified':
      return <Badge tone="primary" icon={SealCheckIcon} label="Verified" />;
    case 'rejected':
      return <Badge tone="danger" label="Not verified" />;
  }
}
