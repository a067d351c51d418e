import type { ReactElement } from 'react';

import { QueryView } from '@/core/components';
import { type Booking, useBooking } from '@/core/queries/bookings';
import { EmptyState, goBack, Screen, StackHeader } from '@/ui';

import { ReviewForm } from './review-form';
import { ReviewFormSkeleton } from './review-form-skeleton';
import { parseStarsParameter } from './review-schema';

export function NewReviewScreen({ bookingId, stars }: { bookingId: string; stars?: string }): ReactElement {
  const query = useBooking(bookingId);
  const booking = query.data;
  const header = (
    <StackHeader title="Rate your visit" variant="close" fallbackHref={`/bookings/${bookingId}`} />
  );

  if (booking?.vet && booking.permissions.canReview) {
    return (
      <ReviewForm
        header={header}
        booking={booking}
        vet={booking.vet}
        initialStars={parseStarsParameter(stars)}
      />
    );
  }
  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={<ReviewFormSkeleton />}>
        {(loadedBooking) => <NotReviewableState booking={loadedBooking} />}
      </QueryView>
    </Screen>
  );
}

function NotReviewableState({ booking: { id, reviewStars } }: { booking: Booking }): ReactElement {
  const text =
    reviewStars === null
      ? {
          title: "This visit can't be rated",
          message: 'You can rate a completed visit while its vet is on Tailwell.',
        }
      : {
          title: `You rated this visit ${reviewStars} out of 5`,
          message: 'Thank you for helping other owners choose.',
        };
  return (
    <EmptyState
      artwork="bookings"
      {...text}
      action={{ label: 'Done', onPress: () => goBack(`/bookings/${id}`) }}
    />
  );
}
