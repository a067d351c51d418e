import type { ReactElement } from 'react';

import { Card, Row, RowSkeleton, Skeleton, SkeletonGroup } from '@/ui';

const CARD_COUNT = 3;

export function SubmissionCardSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: CARD_COUNT }, (_, cardIndex) => (
        <Card key={cardIndex}>
          <RowSkeleton />
          <Row gap="sm">
            <Skeleton width="34%" height={24} />
            <Skeleton width="34%" height={24} />
          </Row>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
