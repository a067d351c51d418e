import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Booking } from '@/core/queries/bookings';
import { formatTime } from '@/core/time';
import { BookingPetAvatar } from '@/features/bookings/booking-pet-avatar';
import { getOwnerName, getPetName } from '@/features/bookings/booking-text';
import { AppText, ListRow, useHasLargeText } from '@/ui';

import { openBooking } from '../open-booking';
import { ProgressBadge } from '../progress-badge';

const TIME_COLUMN_WIDTH = 44;

export function AgendaRow({ booking, now }: { booking: Booking; now: Date }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  // On a 12-hour clock, AM or PM takes a second line, so that the column keeps its width.
  const timeText = formatTime(booking.startsAt, booking.timeZone).replace(/\s/, '\n');
  const needsBadge = booking.status !== 'accepted' || new Date(booking.startsAt) <= now;

  return (
    <ListRow
      leading={
        <>
          <AppText variant="label" style={{ minWidth: TIME_COLUMN_WIDTH * fontScale }}>
            {timeText}
          </AppText>
          {!hasLargeText && <BookingPetAvatar booking={booking} />}
        </>
      }
      title={getPetName(booking)}
      titleLineCount={1}
      subtitle={booking.reason ?? getOwnerName(booking)}
      subtitleLineCount={1}
      badge={needsBadge && <ProgressBadge booking={booking} now={now} />}
      onPress={() => openBooking(booking.id)}
    />
  );
}
