import type { ReactElement } from 'react';

import { WEEKDAYS } from '@/features/availability/day-hours';
import { Card, Column, Row, Skeleton, SkeletonGroup } from '@/ui';

export function HoursSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton width="60%" height={22} />
      <Card gap="xxl">
        {WEEKDAYS.map((weekday) => (
          <Row key={weekday} gap="md">
            <Skeleton width={34} />
            <Column flex={1}>
              <Skeleton width="45%" />
            </Column>
            <Skeleton width={48} height={28} radius="pill" />
          </Row>
        ))}
      </Card>
    </SkeletonGroup>
  );
}
