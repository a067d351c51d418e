import type { ReactElement } from 'react';

import { Grid, ListSkeleton, Skeleton, SkeletonGroup } from '@/ui';

const DAY_TILE_COUNT = 5;
const DAY_TILE_HEIGHT = 76;
const HEADING_HEIGHT = 24;

export function ScheduleSkeleton(): ReactElement {
  return (
    <>
      <SkeletonGroup>
        <Skeleton width="30%" height={HEADING_HEIGHT} />
        <Grid columnCount={DAY_TILE_COUNT} gap="sm">
          {Array.from({ length: DAY_TILE_COUNT }, (_, tileIndex) => (
            <Skeleton key={tileIndex} height={DAY_TILE_HEIGHT} radius="control" />
          ))}
        </Grid>
      </SkeletonGroup>
      <ListSkeleton hasPetAvatars />
    </>
  );
}
