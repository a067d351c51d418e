import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import type { ReactElement } from 'react';

import type { Booking } from '@/core/queries/bookings';
import { formatDateTime } from '@/core/time';
import { Column, FocusCard, IconLabel, Row } from '@/ui';

import { BookingPetAvatar } from '../booking-pet-avatar';
import { BookingStatusBadge } from '../booking-status-badge';
import { BookingHeading } from '../booking-heading';

export function StatusCard({ booking }: { booking: Booking }): ReactElement {
  const { startsAt, timeZone, rescheduledFromStartsAt } = booking;
  return (
    <FocusCard>
      <BookingStatusBadge booking={booking} />
      <Row gap="sm" align="flex-start">
        <Column flex={1}>
          <BookingHeading booking={booking} title={formatDateTime(startsAt, timeZone)} />
        </Column>
        <BookingPetAvatar booking={booking} size="lg" />
      </Row>
      {rescheduledFromStartsAt && (
        <IconLabel
          icon={ArrowsClockwiseIcon}
          label={`Moved from ${formatDateTime(rescheduledFromStartsAt, timeZone)}`}
          color="onPrimaryMuted"
        />
      )}
    </FocusCard>
  );
}
