import type { ReactElement } from 'react';

import { avatarSizes, Card, Column, Row, Skeleton, SkeletonGroup } from '@/ui';

const LICENCE_PHOTO_HEIGHT = 264;

export function SubmissionSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Row gap="lg">
        <Skeleton width={avatarSizes.lg} height={avatarSizes.lg} radius="control" />
        <Column flex={1} gap="md">
          <Skeleton width="60%" height={24} />
          <Skeleton width="40%" height={24} />
        </Column>
      </Row>
      <Skeleton width="20%" height={24} />
      <Skeleton height={LICENCE_PHOTO_HEIGHT} radius="control" />
      <Card gap="xxxl">
        <Skeleton />
        <Skeleton />
      </Card>
    </SkeletonGroup>
  );
}
