import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { QueryView } from '@/core/components';
import { type Booking, useBookingRequests } from '@/core/queries/bookings';
import { DeclineSheet } from '@/features/bookings/decline-sheet';
import { useRequestAcceptance } from '@/features/bookings/use-request-acceptance';
import { Section } from '@/ui';

import { RequestCard } from './request-card';
import { RequestCardSkeleton } from './request-card-skeleton';

/** Shows the request that expires first. */
export function RequestsSection({ requestCount, now }: { requestCount: number; now: Date }): ReactElement {
  const requestsQuery = useBookingRequests();
  const acceptance = useRequestAcceptance();
  const [bookingToDecline, setBookingToDecline] = useState<Booking | null>(null);
  const seeAllAction = { label: `See all ${requestCount}`, onPress: () => router.navigate('/requests') };

  return (
    <Section title="Requests" action={requestCount > 1 ? seeAllAction : undefined}>
      <QueryView query={requestsQuery} variant="compact" skeleton={<RequestCardSkeleton count={1} />}>
        {([booking]) =>
          booking && (
            <RequestCard
              booking={booking}
              now={now}
              acceptance={acceptance}
              onDecline={setBookingToDecline}
            />
          )
        }
      </QueryView>
      {bookingToDecline && (
        <DeclineSheet isOpen booking={bookingToDecline} onClose={() => setBookingToDecline(null)} />
      )}
    </Section>
  );
}
