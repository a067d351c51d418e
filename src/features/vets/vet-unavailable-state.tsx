import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useAccount } from '@/core/session';
import { EmptyState } from '@/ui';

const SEARCH_ACTION = { label: 'Find another vet', onPress: () => router.dismissTo('/vets') };

export function VetUnavailableState(): ReactElement {
  const isOwner = useAccount().role === 'owner';
  return (
    <EmptyState
      artwork="search"
      title="This vet isn't available"
      message="They aren't taking bookings on Tailwell at the moment."
      action={isOwner ? SEARCH_ACTION : undefined}
    />
  );
}
