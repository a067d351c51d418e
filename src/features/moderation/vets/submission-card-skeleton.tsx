import type { ReactElement } from 'react';

import { avatarSizes, Card, Column, Row, Skeleton, SkeletonGroup } from '@/ui';

const CARD_COUNT = 3;

export function SubmissionCardSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: CARD_COUNT }, (_, cardIndex) => (
        <Card key={cardIndex}>
          <Row gap="md">
            <Skeleton width={avatarSizes.md} height={avatarSizes.md} />
            <Column flex={1} gap="sm">
              <Skeleton width="55%" />
              <Skeleton width="80%" height={12} />
            </Column>
          </Row>
          <Row gap="sm">
            <Skeleton width="34%" height={24} />
            <Skeleton width="34%" height={24} />
          </Row>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
