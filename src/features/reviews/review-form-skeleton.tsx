import type { ReactElement } from 'react';

import { Column, Skeleton, SkeletonGroup } from '@/ui';

export function ReviewFormSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Column align="center" gap="lg">
        <Skeleton width={80} height={80} radius="card" />
        <Skeleton width="50%" height={40} />
        <Skeleton width="65%" height={56} />
      </Column>
      <Skeleton height={120} radius="control" />
    </SkeletonGroup>
  );
}
