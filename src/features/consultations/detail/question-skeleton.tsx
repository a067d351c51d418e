import type { ReactElement } from 'react';

import { Skeleton, SkeletonGroup } from '@/ui';

export function QuestionSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton width="45%" height={24} />
      <Skeleton width="85%" height={24} />
      <Skeleton height={64} />
      <Skeleton height={200} radius="card" />
      <Skeleton height={160} radius="card" />
    </SkeletonGroup>
  );
}
