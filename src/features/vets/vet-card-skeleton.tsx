import type { ReactElement } from 'react';

import { avatarSizes, Card, Column, Row, sizes, Skeleton, SkeletonGroup } from '@/ui';

export function VetCardSkeleton({ count = 3 }: { count?: number }): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, cardIndex) => (
        <Card key={cardIndex}>
          <Row gap="md">
            <Skeleton width={avatarSizes.xl} height={avatarSizes.xl} radius="card" />
            <Column flex={1} gap="sm">
              <Skeleton width="60%" />
              <Skeleton width="85%" height={12} />
              <Skeleton width="45%" height={12} />
            </Column>
          </Row>
          <Skeleton height={sizes.touchTarget} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
