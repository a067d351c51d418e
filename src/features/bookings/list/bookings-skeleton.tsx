import type { ReactElement } from 'react';

import { avatarSizes, Card, Column, Row, Skeleton, SkeletonGroup } from '@/ui';

const CARD_COUNT = 3;

export function BookingsSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: CARD_COUNT }, (_, cardIndex) => (
        <Card key={cardIndex}>
          <Row gap="md" align="flex-start">
            <Skeleton width={avatarSizes.lg} height={avatarSizes.lg} radius="pill" />
            <Column flex={1} gap="sm">
              <Skeleton width="55%" height={18} />
              <Skeleton width="70%" />
              <Skeleton width="80%" height={12} />
              <Skeleton width="40%" height={24} radius="pill" />
            </Column>
          </Row>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
