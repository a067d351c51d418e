import type { ReactElement } from 'react';

import type { AvailabilityRule } from '@/core/queries/availability';
import { formatTimeZoneLabel, formatWeekday, getCalendarDate, getWeekday, useNow } from '@/core/time';
import { AppText, Card, Row } from '@/ui';

import { findDayHours, WEEKDAYS } from './day-hours';
import { formatTimeRange } from './time-range';

interface OpeningHoursProps {
  rules: AvailabilityRule[];
  timeZone: string;
}

export function OpeningHours({ rules, timeZone }: OpeningHoursProps): ReactElement {
  const now = useNow();
  const currentWeekday = getWeekday(getCalendarDate(now, timeZone));
  const timeZoneLabel = formatTimeZoneLabel(now, timeZone);

  return (
    <Card gap="sm">
      {WEEKDAYS.map((weekday) => {
        const hours = findDayHours(rules, weekday);
        const variant = weekday === currentWeekday ? 'label' : 'bodySmall';
        return (
          <Row key={weekday} gap="md" align="flex-start" justify="space-between" accessible>
            <AppText variant={variant}>{formatWeekday(weekday)}</AppText>
            <AppText variant={variant} color={hours ? 'text' : 'textMuted'} align="right">
              {hours?.ranges.map(formatTimeRange).join('\n') ?? 'Closed'}
            </AppText>
          </Row>
        );
      })}
      {timeZoneLabel !== null && (
        <AppText variant="caption" color="textMuted">
          Shown in {timeZoneLabel}
        </AppText>
      )}
    </Card>
  );
}
