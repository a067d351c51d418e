import type { ReactElement } from 'react';

import { CardSkeleton, Column, Skeleton, SkeletonGroup } from '@/ui';

const ROW_COUNT = 4;

export function WeightHistorySkeleton(): ReactElement {
  return (
    <Column gap="xxxl">
      <CardSkeleton count={1} />
      <SkeletonGroup>
        <Column gap="xxl">
          {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
            <Column key={rowIndex} gap="sm">
              <Skeleton width="20%" height={18} />
              <Skeleton width="32%" />
            </Column>
          ))}
        </Column>
      </SkeletonGroup>
    </Column>
  );
}
