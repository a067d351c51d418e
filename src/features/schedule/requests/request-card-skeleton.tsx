import type { ReactElement } from 'react';

import { avatarSizes, ButtonRow, Card, Column, Row, sizes, Skeleton, SkeletonGroup } from '@/ui';

const BADGE_HEIGHT = 24;

export function RequestCardSkeleton({ count }: { count: number }): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, cardIndex) => (
        <Card key={cardIndex}>
          <Row gap="md">
            <Skeleton width={avatarSizes.lg} height={avatarSizes.lg} radius="pill" />
            <Column flex={1} gap="sm">
              <Skeleton width="80%" />
              <Skeleton width="60%" />
            </Column>
          </Row>
          <Skeleton width="36%" height={BADGE_HEIGHT} />
          <ButtonRow>
            <Skeleton height={sizes.touchTarget} radius="control" />
            <Skeleton height={sizes.touchTarget} radius="control" />
          </ButtonRow>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
