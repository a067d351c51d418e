import type { ReactElement } from 'react';

import { avatarSizes, Card, Column, Row, Skeleton, SkeletonGroup } from '@/ui';

export function QuestionSkeleton({ answerCount }: { answerCount: number }): ReactElement {
  return (
    <SkeletonGroup>
      <Column gap="md">
        <Row gap="sm">
          <Skeleton width="22%" height={24} />
          <Skeleton width="22%" height={24} />
        </Row>
        <Skeleton width="85%" height={24} />
        <Row gap="sm">
          <Skeleton width={avatarSizes.xs} height={avatarSizes.xs} radius="pill" />
          <Skeleton width="60%" height={12} />
        </Row>
        <ParagraphSkeleton />
      </Column>
      {Array.from({ length: answerCount }, (_, answerIndex) => (
        <Card key={answerIndex}>
          <Row gap="md">
            <Skeleton width={avatarSizes.md} height={avatarSizes.md} />
            <Skeleton width="45%" />
          </Row>
          <ParagraphSkeleton />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

function ParagraphSkeleton(): ReactElement {
  return (
    <Column gap="sm">
      <Skeleton />
      <Skeleton />
      <Skeleton width="60%" />
    </Column>
  );
}
