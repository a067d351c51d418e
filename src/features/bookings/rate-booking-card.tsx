import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { joinDetails } from '@/core/format';
import type { Booking } from '@/core/queries/bookings';
import { formatDate, getCalendarDate } from '@/core/time';
import { AppText, Card, Column, StarInput } from '@/ui';

import { getVetName } from './booking-text';

export function RateBookingCard({ booking }: { booking: Booking }): ReactElement {
  const date = formatDate(getCalendarDate(booking.startsAt, booking.timeZone), 'weekdayMedium');
  return (
    <Card>
      <Column align="center">
        <AppText variant="subheading" align="center">
          {booking.pet ? `How was ${booking.pet.name}'s visit?` : 'How was your visit?'}
        </AppText>
        <AppText variant="caption" color="textMuted" align="center">
          {joinDetails(getVetName(booking), date)}
        </AppText>
        <StarInput
          value={0}
          onChange={(stars) => router.navigate(`/bookings/${booking.id}/review?stars=${stars}`)}
        />
      </Column>
    </Card>
  );
}
