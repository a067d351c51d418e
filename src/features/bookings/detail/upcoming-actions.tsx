import { router } from 'expo-router';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactElement } from 'react';

import type { Booking, BookingVet } from '@/core/queries/bookings';
import { useClinicLinks } from '@/features/vets/use-clinic-links';
import { AppText, Button, ButtonRow, Column } from '@/ui';

import { AddToCalendarButton } from './add-to-calendar-button';

interface UpcomingActionsProps {
  booking: Booking;
  vet: BookingVet;
  onCancel: () => void;
}

export function UpcomingActions({ booking, vet, onCancel }: UpcomingActionsProps): ReactElement {
  const { callClinic } = useClinicLinks(vet);
  const { canCancel, canReschedule } = booking.permissions;
  return (
    <Column gap="md">
      <ButtonRow>
        <AddToCalendarButton booking={booking} vet={vet} />
        {canReschedule && (
          <Button
            label="Reschedule"
            icon={ArrowsClockwiseIcon}
            variant="soft"
            size="small"
            onPress={() => router.navigate(`/bookings/${booking.id}/reschedule`)}
          />
        )}
        {!canCancel && callClinic && (
          <Button label="Call the clinic" icon={PhoneIcon} size="small" onPress={callClinic} />
        )}
      </ButtonRow>
      {canCancel ? (
        <Button label="Cancel booking" variant="dangerText" onPress={onCancel} />
      ) : (
        <AppText variant="bodySmall" color="textMuted" align="center">
          {
            "From 2 hours before the start, a visit can't be cancelled or moved in the app. If you can't come, please tell the clinic."
          }
        </AppText>
      )}
    </Column>
  );
}
