import type { ReactElement } from 'react';

import { Column, Row, Skeleton, SkeletonGroup } from '@/ui';

interface ArticlesSkeletonProps {
  rowCount: number;
  hasLeadArticle?: boolean;
}

export function ArticlesSkeleton({ rowCount, hasLeadArticle = false }: ArticlesSkeletonProps): ReactElement {
  return (
    <SkeletonGroup>
      {hasLeadArticle && (
        <Column gap="md">
          <Skeleton height={196} radius="card" />
          <Skeleton width="85%" height={20} />
          <Skeleton width="50%" />
        </Column>
      )}
      {Array.from({ length: rowCount }, (_value, index) => (
        <Row key={index} gap="md">
          <Skeleton width={104} height={84} radius="control" />
          <Column flex={1} gap="sm">
            <Skeleton width="30%" />
            <Skeleton />
            <Skeleton width="60%" />
          </Column>
        </Row>
      ))}
    </SkeletonGroup>
  );
}
