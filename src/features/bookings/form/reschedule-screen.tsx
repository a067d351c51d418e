import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { ScreenLoader } from '@/core/components';
import { useBooking } from '@/core/queries/bookings';
import { StackHeader } from '@/ui';

import { RescheduleForm } from './reschedule-form';
import { SlotFormSkeleton } from './slot-form-skeleton';
import { SlotsLoader } from './slots-loader';

export function RescheduleScreen({ bookingId }: { bookingId: string }): ReactElement {
  const query = useBooking(bookingId);
  const bookingHref = `/bookings/${bookingId}`;
  const header = <StackHeader title="Reschedule" fallbackHref={bookingHref} />;
  return (
    <ScreenLoader query={query} header={header} skeleton={<SlotFormSkeleton />}>
      {(booking) =>
        booking.vetId ? (
          <SlotsLoader vetId={booking.vetId} header={header}>
            {(formProps) => <RescheduleForm {...formProps} booking={booking} />}
          </SlotsLoader>
        ) : (
          <Redirect href={bookingHref} />
        )
      }
    </ScreenLoader>
  );
}
