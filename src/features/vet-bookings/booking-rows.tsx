import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { ChatTextIcon } from 'phosphor-react-native/src/icons/ChatText';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactElement } from 'react';

import type { Booking } from '@/core/queries/bookings';
import { formatDateTime, formatTimeZoneLabel } from '@/core/time';
import { getOwnerName } from '@/features/bookings/booking-text';
import { useCallOwner } from '@/features/bookings/use-call-owner';
import { Avatar, IconButton, IconTile, ListRow, RowGroup } from '@/ui';

export function BookingRows({ booking }: { booking: Booking }): ReactElement {
  const { reason, status, startsAt, expiresAt, rescheduledFromStartsAt, timeZone } = booking;
  const timeZoneLabel = formatTimeZoneLabel(startsAt, timeZone);
  return (
    <RowGroup>
      <ListRow
        icon={ChatTextIcon}
        iconTone={reason ? 'primary' : 'neutral'}
        title={reason ?? 'No reason given'}
        subtitle={reason && 'Reason for the visit'}
      />
      <OwnerRow booking={booking} />
      {rescheduledFromStartsAt !== null && (
        <ListRow
          icon={ArrowsClockwiseIcon}
          iconTone="neutral"
          title="Moved by the owner"
          subtitle={`Was ${formatDateTime(rescheduledFromStartsAt, timeZone)}`}
        />
      )}
      {status === 'requested' && (
        <ListRow
          icon={ClockIcon}
          iconTone="warning"
          title="Waiting for your reply"
          subtitle={`Expires ${formatDateTime(expiresAt, timeZone)}`}
        />
      )}
      {timeZoneLabel !== null && (
        <ListRow
          icon={GlobeIcon}
          iconTone="neutral"
          title={timeZoneLabel}
          subtitle="Times are as at your clinic"
        />
      )}
    </RowGroup>
  );
}

function OwnerRow({ booking }: { booking: Booking }): ReactElement {
  const ownerName = getOwnerName(booking);
  const callOwner = useCallOwner(booking);
  return (
    <ListRow
      leading={booking.owner ? <Avatar name={ownerName} /> : <IconTile icon={UserIcon} tone="neutral" />}
      title={ownerName}
      titleLineCount={2}
      subtitle={booking.owner?.phone ?? 'No phone number'}
      trailing={callOwner && <IconButton icon={PhoneIcon} label={`Call ${ownerName}`} onPress={callOwner} />}
    />
  );
}
