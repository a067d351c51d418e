import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Booking } from '@/core/queries/bookings';
import { formatTime } from '@/core/time';
import { BookingPetAvatar } from '@/features/bookings/booking-pet-avatar';
import { getOwnerName, getPetName } from '@/features/bookings/booking-text';
import { AppText, ListRow } from '@/ui';

import { openBooking } from '../open-booking';
import { ProgressBadge } from '../progress-badge';

const TIME_COLUMN_WIDTH = 44;

export function AgendaRow({ booking, now }: { booking: Booking; now: Date }): ReactElement {
  // On a 12-hour clock, AM or PM takes a second line, so that the column keeps its width.
  const timeText = formatTime(booking.startsAt, booking.timeZone).replace(/\s/, '\n');
  const needsBadge = booking.status !== 'accepted' || new Date(booking.startsAt) <= now;

  return (
    <ListRow
      leading={
        <>
          <AppText variant="label" style={styles.time}>
            {timeText}
          </AppText>
          <BookingPetAvatar booking={booking} />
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

const styles = StyleSheet.create({
  time: { minWidth: TIME_COLUMN_WIDTH },
});
