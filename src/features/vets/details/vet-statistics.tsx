import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatDistance } from '@/core/format';
import type { Vet } from '@/core/queries/vets';
import { formatRelativeDate, formatTime, formatTimeZoneLabel, getCalendarDate, useNow } from '@/core/time';
import { AppText, Card, Column, Divider, RatingLabel, Row, useHasLargeText } from '@/ui';

import type { SearchOrigin } from '../use-search-origin';

export function VetStatistics({ vet, origin }: { vet: Vet; origin: SearchOrigin | null }): ReactElement {
  const cityName = origin?.cityLabel?.split(',')[0];
  const isStacked = useHasLargeText();
  const Container = isStacked ? Column : Row;
  return (
    <Card variant="muted" padding="md">
      <Container gap="sm" align="center">
        <Statistic caption={vet.ratingCount === 0 ? 'no reviews' : 'rating'}>
          <RatingLabel average={vet.ratingAvg} count={vet.ratingCount} variant="body" />
        </Statistic>
        <Divider isVertical={!isStacked} />
        {vet.distanceKm !== null && (
          <>
            <Statistic caption={`from ${cityName ?? 'you'}`}>
              <AppText variant="subheading">{formatDistance(vet.distanceKm)}</AppText>
            </Statistic>
            <Divider isVertical={!isStacked} />
          </>
        )}
        <NextSlotStatistic vet={vet} />
      </Container>
    </Card>
  );
}

function NextSlotStatistic({ vet: { nextSlots, timeZone } }: { vet: Vet }): ReactElement {
  const now = useNow();
  const startsAt = nextSlots[0]?.startsAt;
  if (startsAt === undefined) {
    return (
      <Statistic caption="next 30 days" canShrink>
        <AppText variant="subheading">No times</AppText>
      </Statistic>
    );
  }
  const dayLabel = formatRelativeDate(
    getCalendarDate(startsAt, timeZone),
    getCalendarDate(now, timeZone),
    'dayMonth',
  );
  const timeZoneLabel = formatTimeZoneLabel(startsAt, timeZone);
  return (
    <Statistic caption={timeZoneLabel ? `next free, ${timeZoneLabel}` : 'next free'} canShrink>
      <AppText variant="subheading" align="center">{`${dayLabel} ${formatTime(startsAt, timeZone)}`}</AppText>
    </Statistic>
  );
}

interface StatisticProps {
  caption: string;
  canShrink?: boolean;
  children: ReactNode;
}

function Statistic({ caption, canShrink, children }: StatisticProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Column accessible align="center" style={canShrink || hasLargeText ? styles.shrinking : styles.fixed}>
      {children}
      <AppText variant="caption" color="textMuted" align="center">
        {caption}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  fixed: { flexGrow: 1, maxWidth: '34%' },
  shrinking: { flexGrow: 1, flexShrink: 1 },
});
