import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import type { ReactElement } from 'react';

import type { Booking } from '@/core/queries/bookings';
import { formatDateTime } from '@/core/time';
import { Column, FocusCard, IconLabel, Row, useHasLargeText, useIsShortWindow } from '@/ui';

import { BookingHeading } from '../booking-heading';
import { BookingPetAvatar } from '../booking-pet-avatar';
import { BookingStatusBadge } from '../booking-status-badge';

export function StatusCard({ booking }: { booking: Booking }): ReactElement {
  const { startsAt, timeZone, rescheduledFromStartsAt } = booking;
  const hasLargeText = useHasLargeText();
  const isShortWindow = useIsShortWindow();
  return (
    <FocusCard>
      <BookingStatusBadge booking={booking} />
      <Row gap="sm" align="flex-start">
        <Column flex={1}>
          <BookingHeading booking={booking} title={formatDateTime(startsAt, timeZone)} />
        </Column>
        {!hasLargeText && !isShortWindow && <BookingPetAvatar booking={booking} size="lg" />}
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
