import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactElement } from 'react';

import { useErrorToast } from '@/core/components';
import { joinDetails } from '@/core/format';
import { type Booking, useTransitionBooking } from '@/core/queries/bookings';
import { formatRelativeDate, formatTime, getCalendarDate } from '@/core/time';
import { getOwnerName, getPetName } from '@/features/bookings/booking-text';
import {
  AppText,
  Badge,
  Button,
  ButtonRow,
  Card,
  Column,
  PetAvatar,
  PressableScale,
  Row,
  useToast,
} from '@/ui';

import { openBooking } from '../open-booking';
import { formatExpiry } from './expiry';

interface RequestCardProps {
  booking: Booking;
  now: Date;
  onDecline: (booking: Booking) => void;
}

export function RequestCard({ booking, now, onDecline }: RequestCardProps): ReactElement {
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  const transition = useTransitionBooking();

  function acceptRequest(): void {
    // The booking:updated event can unmount the card first, which would drop the callbacks of `mutate`.
    transition
      .mutateAsync({ id: booking.id, status: 'accepted' })
      .then(() => showToast({ message: `${getPetName(booking)}'s visit is confirmed` }), showErrorToast);
  }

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
        <Button
          label="Accept"
          size="small"
          isLoading={transition.isPending && transition.variables.id === booking.id}
          disabledReason={booking.permissions.canAccept ? null : 'Once you are verified'}
          onPress={acceptRequest}
        />
      </ButtonRow>
    </Card>
  );
}

function RequestSummary({ booking, now }: Omit<RequestCardProps, 'onDecline'>): ReactElement {
  const { startsAt, timeZone } = booking;
  const dateText = formatRelativeDate(
    getCalendarDate(startsAt, timeZone),
    getCalendarDate(now, timeZone),
    'weekdayDay',
  );
  return (
    <PressableScale label={null} onPress={() => openBooking(booking.id)}>
      <Row gap="md">
        <PetAvatar species={booking.pet?.species ?? 'other'} size="lg" />
        <Column flex={1}>
          <AppText variant="subheading">
            {joinDetails(getPetName(booking), `${dateText}, ${formatTime(startsAt, timeZone)}`)}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            {joinDetails(getOwnerName(booking), booking.reason)}
          </AppText>
        </Column>
      </Row>
    </PressableScale>
  );
}
