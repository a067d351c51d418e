import type { ReactElement } from 'react';

import { Skeleton, SkeletonGroup } from '@/ui';

const TEXT_LINE_COUNT = 9;

export function ArticleSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={196} radius="card" />
      <Skeleton width="85%" height={32} />
      <Skeleton width="55%" height={40} />
      {Array.from({ length: TEXT_LINE_COUNT }, (_value, index) => (
        <Skeleton key={index} />
      ))}
    </SkeletonGroup>
  );
}
