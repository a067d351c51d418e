import type { ReactElement, ReactNode } from 'react';

import type { Booking } from '@/core/queries/bookings';
import { formatTimeZoneLabel } from '@/core/time';
import { AppText, Column, Row } from '@/ui';

import { formatPetAndReason } from './booking-text';

interface BookingHeadingProps {
  booking: Booking;
  title: string;
  badge?: ReactNode;
  reasonLineCount?: number;
}

/** The time, pet and reason of a visit, for a FocusCard. */
export function BookingHeading({
  booking,
  title,
  badge,
  reasonLineCount,
}: BookingHeadingProps): ReactElement {
  const timeZoneLabel = formatTimeZoneLabel(booking.startsAt, booking.timeZone);
  return (
    <Column gap="xs">
      <Row gap="sm" justify="space-between" isWrapping>
        <AppText variant="titleSmall" color="onPrimary">
          {title}
        </AppText>
        {!timeZoneLabel && badge}
      </Row>
      {timeZoneLabel && (
        <Row gap="sm" justify="space-between" isWrapping>
          <AppText variant="captionBold" color="onPrimary">
            {timeZoneLabel}
          </AppText>
          {badge}
        </Row>
      )}
      <AppText color="onPrimaryMuted" numberOfLines={reasonLineCount}>
        {formatPetAndReason(booking)}
      </AppText>
    </Column>
  );
}
