import type { ReactElement } from 'react';

import { ListSkeleton, Row, sizes, Skeleton, SkeletonGroup } from '@/ui';

export function HomeSkeleton(): ReactElement {
  return (
    <>
      <SkeletonGroup>
        <Row gap="sm">
          <Skeleton width={108} height={sizes.touchTarget} radius="pill" />
          <Skeleton width={96} height={sizes.touchTarget} radius="pill" />
        </Row>
        <Skeleton width={96} height={24} />
        <Skeleton height={160} radius="focusCard" />
        <Skeleton width={136} height={24} />
      </SkeletonGroup>
      <ListSkeleton count={3} />
    </>
  );
}
