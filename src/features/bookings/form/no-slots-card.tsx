import type { ReactElement } from 'react';

import type { SlotDay } from '@/core/queries/slots';
import { formatDate } from '@/core/time';
import { AppText, Button, Card } from '@/ui';

import { hasFreeSlot } from './slot-days';

interface NoSlotsCardProps {
  day: SlotDay;
  days: SlotDay[];
  onSelectDate: (date: string) => void;
}

export function NoSlotsCard({ day, days, onSelectDate }: NoSlotsCardProps): ReactElement {
  const date = formatDate(day.date, 'weekdayLong');
  const nextFreeDay = days.find((candidate) => candidate.date > day.date && hasFreeSlot(candidate));
  return (
    <Card variant="muted">
      <AppText variant="bodySmall" color="textMuted" align="center">
        {day.isClosed ? `There are no times to book on ${date}.` : `${date} is fully booked.`}
      </AppText>
      {nextFreeDay && (
        <Button
          label={`Next free day: ${formatDate(nextFreeDay.date, 'weekdayMedium')}`}
          variant="outline"
          size="small"
          onPress={() => onSelectDate(nextFreeDay.date)}
        />
      )}
    </Card>
  );
}
