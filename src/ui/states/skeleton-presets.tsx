import type { ReactElement } from 'react';

import { Column, Row } from '../layout/flex';
import { Card } from '../surfaces/card';
import { avatarSizes, sizes } from '../theme';
import { Skeleton, SkeletonGroup } from './skeleton';

type CountProps = { count?: number };

type ListSkeletonProps = CountProps & {
  /** `group` matches a RowGroup, `cards` a card for each row, and `plain` rows without a card. */
  variant?: 'group' | 'cards' | 'plain';
  /** Draws circles, for rows that start with a PetAvatar. */
  hasPetAvatars?: boolean;
};

/** The placeholder for `count` rows. */
export function ListSkeleton({
  count = 4,
  variant = 'group',
  hasPetAvatars,
}: ListSkeletonProps): ReactElement {
  const rows = renderRowPlaceholders(count, hasPetAvatars);
  return (
    <SkeletonGroup>
      {variant === 'group' && <Card gap="xxl">{rows}</Card>}
      {variant === 'cards' && rows.map((row) => <Card key={row.key}>{row}</Card>)}
      {variant === 'plain' && <Column gap="xxl">{rows}</Column>}
    </SkeletonGroup>
  );
}

/** The placeholder for `count` cards. */
export function CardSkeleton({ count = 3 }: CountProps): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, cardIndex) => (
        <Card key={cardIndex}>
          <Skeleton width="38%" height={24} />
          <Skeleton height={64} />
          <Skeleton width="64%" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

/** The placeholder for a detail screen: a PetAvatar with a title, a Banner and rows. */
export function DetailSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Row gap="lg">
        <Skeleton width={avatarSizes.xxl} height={avatarSizes.xxl} radius="pill" />
        <Column flex={1} gap="md">
          <Skeleton width="70%" height={24} />
          <Skeleton width="50%" />
        </Column>
      </Row>
      <Skeleton height={sizes.touchTarget} radius="control" />
      <Card gap="xxl">{renderRowPlaceholders(3)}</Card>
    </SkeletonGroup>
  );
}

/** The placeholder for a screen that starts with a FocusCard. */
export function FocusCardSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={140} radius="focusCard" />
      <Card gap="xxl">{renderRowPlaceholders(3)}</Card>
    </SkeletonGroup>
  );
}

/** The placeholder for a form's labelled fields. */
export function FormSkeleton({ count = 4 }: CountProps): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, fieldIndex) => (
        <Column key={fieldIndex} gap="sm">
          <Skeleton width="30%" />
          <Skeleton height={sizes.control} radius="control" />
        </Column>
      ))}
    </SkeletonGroup>
  );
}

/** The placeholder for one row: an avatar, a title and a subtitle. */
export function RowSkeleton({ hasPetAvatar }: { hasPetAvatar?: boolean }): ReactElement {
  return (
    <Row gap="md">
      <Skeleton width={avatarSizes.md} height={avatarSizes.md} radius={hasPetAvatar ? 'pill' : undefined} />
      <Column flex={1} gap="sm">
        <Skeleton width="55%" />
        <Skeleton width="80%" height={12} />
      </Column>
    </Row>
  );
}

function renderRowPlaceholders(count: number, hasPetAvatars = false): ReactElement[] {
  return Array.from({ length: count }, (_, rowIndex) => (
    <RowSkeleton key={rowIndex} hasPetAvatar={hasPetAvatars} />
  ));
}
