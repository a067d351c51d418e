import type { ReactElement } from 'react';

import { Column, Grid, Row, sizes, Skeleton, SkeletonGroup } from '@/ui';

export function SlotFormSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Column gap="xl">
        <Row gap="md">
          <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} />
          <Column flex={1} gap="sm">
            <Skeleton width="50%" />
            <Skeleton width="70%" height={12} />
          </Column>
        </Row>
        <Skeleton width="36%" height={20} />
        <Skeleton width="75%" height={sizes.touchTarget} radius="pill" />
        <Skeleton width="24%" height={20} />
        <Skeleton height={76} />
        <Grid columnCount={4}>
          {Array.from({ length: 8 }, (_, slotIndex) => (
            <Skeleton key={slotIndex} height={sizes.touchTarget} />
          ))}
        </Grid>
      </Column>
    </SkeletonGroup>
  );
}
