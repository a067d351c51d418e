import type { ReactElement } from 'react';

import { Column, Row, Skeleton, SkeletonGroup } from '@/ui';

export function HomeSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Column gap="xl">
        <Row gap="sm">
          <Skeleton width={108} height={44} radius="pill" />
          <Skeleton width={96} height={44} radius="pill" />
        </Row>
        <Skeleton width={96} height={20} />
        <Skeleton height={160} radius="focusCard" />
        <Skeleton width={136} height={20} />
        <Skeleton height={130} radius="card" />
      </Column>
    </SkeletonGroup>
  );
}
