import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactElement } from 'react';

import { joinDetails } from '@/core/format';
import type { Booking } from '@/core/queries/bookings';
import { formatRelativeDateTime } from '@/core/time';
import { AcceptButton } from '@/features/bookings/accept-button';
import { BookingPetAvatar } from '@/features/bookings/booking-pet-avatar';
import { getOwnerName, getPetName } from '@/features/bookings/booking-text';
import type { RequestAcceptance } from '@/features/bookings/use-request-acceptance';
import { AppText, Badge, Button, ButtonRow, Card, Column, PressableScale, Row } from '@/ui';

import { openBooking } from '../open-booking';
import { formatExpiry } from './expiry';

interface RequestCardProps {
  booking: Booking;
  now: Date;
  acceptance: RequestAcceptance;
  onDecline: (booking: Booking) => void;
}

export function RequestCard({ booking, now, acceptance, onDecline }: RequestCardProps): ReactElement {
  return (
    <Card>
      <RequestSummary booking={booking} now={now} />
      <Row gap="sm" isWrapping>
        <Badge tone="warning" icon={ClockIcon} label={formatExpiry(booking.expiresAt, now)} />
        {booking.pet?.hasAllergies && <Badge tone="danger" label="Allergies" />}
        {booking.rescheduledFromStartsAt !== null && <Badge tone="neutral" label="Moved" />}
      </Row>
      <ButtonRow>
        <Button label="Decline" variant="outline" size="small" onPress={() => onDecline(booking)} />
        <AcceptButton booking={booking} acceptance={acceptance} size="small" />
      </ButtonRow>
    </Card>
  );
}

function RequestSummary({ booking, now }: Pick<RequestCardProps, 'booking' | 'now'>): ReactElement {
  const timeText = formatRelativeDateTime(booking.startsAt, now, booking.timeZone);
  return (
    <PressableScale label={null} onPress={() => openBooking(booking.id)}>
      <Row gap="md">
        <BookingPetAvatar booking={booking} size="lg" />
        <Column flex={1}>
          <AppText variant="subheading">{joinDetails(getPetName(booking), timeText)}</AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={4}>
            {joinDetails(getOwnerName(booking), booking.reason)}
          </AppText>
        </Column>
      </Row>
    </PressableScale>
  );
}
