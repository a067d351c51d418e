import type { ReactElement } from 'react';

import { useAccount } from '@/core/session';
import { EmptyState } from '@/ui';

import { openVetSearch } from './open-vet-search';

const SEARCH_ACTION = { label: 'Find another vet', onPress: openVetSearch };

export function VetUnavailableState(): ReactElement {
  const isOwner = useAccount().role === 'owner';
  return (
    <EmptyState
      artwork="search"
      title="This vet isn't available"
      message="They aren't taking bookings right now."
      action={isOwner ? SEARCH_ACTION : undefined}
    />
  );
}
