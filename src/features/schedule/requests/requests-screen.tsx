import { type ReactElement, useState } from 'react';

import { PagedListScreen } from '@/core/components';
import { type Booking, useBookingRequests } from '@/core/queries/bookings';
import { useNow } from '@/core/time';
import { DeclineSheet } from '@/features/bookings/decline-sheet';
import { useRequestAcceptance } from '@/features/bookings/use-request-acceptance';
import { EmptyState, goBack, StackHeader } from '@/ui';

import { RequestCard } from './request-card';
import { RequestCardSkeleton } from './request-card-skeleton';

export function RequestsScreen(): ReactElement {
  const requestsQuery = useBookingRequests();
  const acceptance = useRequestAcceptance();
  const now = useNow();
  const [bookingToDecline, setBookingToDecline] = useState<Booking | null>(null);

  return (
    <>
      <PagedListScreen
        query={requestsQuery}
        header={<StackHeader title="Requests" fallbackHref="/schedule" />}
        skeleton={<RequestCardSkeleton count={3} />}
        renderItem={(booking) => (
          <RequestCard booking={booking} now={now} acceptance={acceptance} onDecline={setBookingToDecline} />
        )}
        getItemKey={(booking) => booking.id}
        empty={
          <EmptyState
            artwork="bookings"
            title="No requests waiting"
            message="New booking requests appear here for you to accept or decline."
            action={{ label: 'Back to schedule', onPress: () => goBack('/schedule') }}
          />
        }
      />
      {bookingToDecline && (
        <DeclineSheet isOpen booking={bookingToDecline} onClose={() => setBookingToDecline(null)} />
      )}
    </>
  );
}
