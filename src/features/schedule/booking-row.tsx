import type { ReactElement, ReactNode } from 'react';

import type { Booking } from '@/core/queries/bookings';
import { formatRelativeDateTime } from '@/core/time';
import { BookingPetAvatar } from '@/features/bookings/booking-pet-avatar';
import { getOwnerName, getPetName } from '@/features/bookings/booking-text';
import { ListRow } from '@/ui';

import { openBooking } from './open-booking';

interface BookingRowProps {
  booking: Booking;
  now: Date;
  badge?: ReactNode;
}

export function BookingRow({ booking, now, badge }: BookingRowProps): ReactElement {
  return (
    <ListRow
      leading={<BookingPetAvatar booking={booking} />}
      title={getPetName(booking)}
      titleLineCount={1}
      subtitle={`${formatRelativeDateTime(booking.startsAt, now, booking.timeZone)}\n${getOwnerName(booking)}`}
      subtitleLineCount={2}
      badge={badge}
      onPress={() => openBooking(booking.id)}
    />
  );
}
