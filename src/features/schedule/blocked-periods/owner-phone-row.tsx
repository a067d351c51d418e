import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactElement } from 'react';

import { joinDetails } from '@/core/format';
import type { Booking } from '@/core/queries/bookings';
import { formatTime } from '@/core/time';
import { BookingPetAvatar } from '@/features/bookings/booking-pet-avatar';
import { getOwnerName, getPetName } from '@/features/bookings/booking-text';
import { useCallOwner } from '@/features/bookings/use-call-owner';
import { IconButton, ListRow } from '@/ui';

export function OwnerPhoneRow({ booking }: { booking: Booking }): ReactElement {
  const callOwner = useCallOwner(booking);

  return (
    <ListRow
      leading={<BookingPetAvatar booking={booking} />}
      title={joinDetails(getPetName(booking), formatTime(booking.startsAt, booking.timeZone))}
      subtitle={`${getOwnerName(booking)}\n${booking.owner?.phone ?? 'No phone number'}`}
      trailing={
        callOwner && (
          <IconButton icon={PhoneIcon} label={`Call ${getOwnerName(booking)}`} onPress={callOwner} />
        )
      }
    />
  );
}
