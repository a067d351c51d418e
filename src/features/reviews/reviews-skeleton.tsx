import type { ReactElement } from 'react';

import { Card, Row, Skeleton, SkeletonGroup } from '@/ui';

interface ReviewsSkeletonProps {
  count: number;
  /** Starts with a placeholder for the RatingSummary. */
  isSummaryLoading: boolean;
}

export function ReviewsSkeleton({ count, isSummaryLoading }: ReviewsSkeletonProps): ReactElement {
  return (
    <SkeletonGroup>
      {isSummaryLoading && <Skeleton height={120} radius="control" />}
      {Array.from({ length: count }, (_, cardIndex) => (
        <Card key={cardIndex}>
          <Row justify="space-between">
            <Skeleton width="25%" />
            <Skeleton width="35%" height={12} />
          </Row>
          <Skeleton />
          <Skeleton width="70%" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
