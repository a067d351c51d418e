import type { ReactElement } from 'react';

import { avatarSizes, Card, Column, Row, Skeleton, SkeletonGroup } from '@/ui';

const ROW_COUNT = 2;

export function PetListSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card gap="xl">
        {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
          <Row key={rowIndex} gap="md">
            <Skeleton width={avatarSizes.lg} height={avatarSizes.lg} radius="pill" />
            <Column flex={1} gap="sm">
              <Skeleton width="35%" />
              <Skeleton width="60%" height={12} />
            </Column>
          </Row>
        ))}
      </Card>
    </SkeletonGroup>
  );
}
