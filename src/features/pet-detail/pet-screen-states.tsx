import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, ListSkeleton, Skeleton } from '@/ui';

export function PetSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width="40%" height={32} />
      <Skeleton width="70%" />
      <ListSkeleton />
    </>
  );
}

export function PetUnavailableState(): ReactElement {
  return (
    <EmptyState
      artwork="pets"
      title="We can't find this pet"
      message="The record may have been deleted."
      action={{ label: 'Open my pets', onPress: () => router.dismissTo('/profile') }}
    />
  );
}
