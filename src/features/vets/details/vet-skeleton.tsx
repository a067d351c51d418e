import type { ReactElement } from 'react';

import { avatarSizes, Column, Row, Skeleton, SkeletonGroup } from '@/ui';

/** The placeholder for a vet's heading, statistics, bio and clinic card. */
export function VetSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Row gap="lg">
        <Skeleton width={avatarSizes.xxl} height={avatarSizes.xxl} radius="focusCard" />
        <Column flex={1} gap="sm">
          <Skeleton width="70%" height={20} />
          <Skeleton width="40%" />
          <Skeleton width="75%" height={12} />
        </Column>
      </Row>
      <Skeleton height={64} radius="control" />
      <Skeleton />
      <Skeleton width="75%" />
      <Skeleton height={204} radius="card" />
    </SkeletonGroup>
  );
}
