import { type ReactElement, useState } from 'react';

import { OfflineBanner, QueryView } from '@/core/components';
import { useBooking } from '@/core/queries/bookings';
import { BOOKING_DEPENDENT_KEYS, queryKeys } from '@/core/queries/query-keys';
import { useRefresh } from '@/core/queries/use-refresh';
import { formatDateTime } from '@/core/time';
import { DetailSkeleton, Screen, StackHeader } from '@/ui';

import { type FinalStatus, FinalStatusSheet } from './final-status-sheet';
import { TransitionButtons } from './transition-buttons';
import { VetBookingMenu } from './vet-booking-menu';
import { VetBookingSections } from './vet-booking-sections';

export function VetBookingScreen({ bookingId }: { bookingId: string }): ReactElement {
  const query = useBooking(bookingId);
  const refreshScreen = useRefresh(...BOOKING_DEPENDENT_KEYS, queryKeys.sharedPetRecords);
  const [statusToConfirm, setStatusToConfirm] = useState<FinalStatus | null>(null);
  const booking = query.data;
  const needsTransition = booking?.permissions.canDecline || booking?.permissions.canClose;

  return (
    <Screen
      header={
        <StackHeader
          title={booking ? formatDateTime(booking.startsAt, booking.timeZone) : 'Visit'}
          fallbackHref="/schedule"
          actions={
            booking && <VetBookingMenu booking={booking} onCancel={() => setStatusToConfirm('cancelled')} />
          }
        />
      }
      banner={<OfflineBanner query={query} />}
      footer={needsTransition && <TransitionButtons booking={booking} onSelect={setStatusToConfirm} />}
      onRefresh={refreshScreen}
    >
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {(loadedBooking) => <VetBookingSections booking={loadedBooking} />}
      </QueryView>
      {booking && statusToConfirm && (
        <FinalStatusSheet
          booking={booking}
          status={statusToConfirm}
          onClose={() => setStatusToConfirm(null)}
        />
      )}
    </Screen>
  );
}
