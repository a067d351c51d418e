import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactElement } from 'react';

import { useErrorToast } from '@/core/components';
import { useAdapters } from '@/core/device/adapters';
import { joinDetails } from '@/core/format';
import type { Booking } from '@/core/queries/bookings';
import { formatTime } from '@/core/time';
import { getOwnerName, getPetName } from '@/features/bookings/booking-text';
import { IconButton, ListRow, PetAvatar } from '@/ui';

export function OwnerPhoneRow({ booking }: { booking: Booking }): ReactElement {
  const { links } = useAdapters();
  const showErrorToast = useErrorToast();
  const phone = booking.owner?.phone;

  return (
    <ListRow
      leading={<PetAvatar species={booking.pet?.species ?? 'other'} />}
      title={joinDetails(getPetName(booking), formatTime(booking.startsAt, booking.timeZone))}
      subtitle={`${getOwnerName(booking)}\n${phone ?? 'No phone number'}`}
      trailing={
        phone && (
          <IconButton
            icon={PhoneIcon}
            label={`Call ${getOwnerName(booking)}`}
            onPress={() => links.callPhoneNumber(phone).catch(showErrorToast)}
          />
        )
      }
    />
  );
}
