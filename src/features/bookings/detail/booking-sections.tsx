import type { ReactElement } from 'react';

import type { Booking } from '@/core/queries/bookings';
import { useNow } from '@/core/time';
import { NotificationPermissionBanner } from '@/features/notifications/notification-permission-banner';
import { useMarkSubjectRead } from '@/features/notifications/use-mark-subject-read';
import { openVetSearch } from '@/features/vets/open-vet-search';
import { OwnerSummarySection } from '@/features/visit-summaries/owner-summary-section';
import { Button, ListRow, RowGroup, Stars, useSheetState } from '@/ui';

import { BookingOutcomeBanner } from '../booking-outcome-banner';
import { isUpcoming, needsReplacement } from '../booking-phase';
import { CancelSheet } from '../cancel-sheet';
import { openRebookingForm } from '../open-rebooking-form';
import { RateBookingCard } from '../rate-booking-card';
import { DetailRows } from './detail-rows';
import { ReplacementSection } from './replacement-section';
import { StatusCard } from './status-card';
import { TimelineCard } from './timeline-card';
import { UpcomingActions } from './upcoming-actions';

export function BookingSections({ booking }: { booking: Booking }): ReactElement {
  const now = useNow();
  const cancelSheet = useSheetState();
  const { vet, status, reviewStars, permissions } = booking;
  useMarkSubjectRead(booking.id);

  return (
    <>
      <StatusCard booking={booking} />
      <BookingOutcomeBanner booking={booking} />
      {status === 'requested' && <NotificationPermissionBanner trigger="when the vet replies" />}
      {status === 'accepted' && permissions.canCancel && (
        <NotificationPermissionBanner trigger="before the visit" />
      )}
      {vet?.isVerified && needsReplacement(booking) && (
        <ReplacementSection booking={booking} vetId={vet.id} />
      )}
      {status === 'completed' && <OwnerSummarySection bookingId={booking.id} />}
      {permissions.canReview && <RateBookingCard booking={booking} />}
      {reviewStars !== null && (
        <RowGroup>
          <ListRow title="Your rating" badge={<Stars value={reviewStars} />} />
        </RowGroup>
      )}
      <TimelineCard booking={booking} now={now} />
      <DetailRows booking={booking} />
      {vet && isUpcoming(booking, now) ? (
        <UpcomingActions booking={booking} vet={vet} onCancel={cancelSheet.open} />
      ) : (
        <RebookButton booking={booking} />
      )}
      <CancelSheet booking={booking} {...cancelSheet.props} />
    </>
  );
}

function RebookButton({ booking }: { booking: Booking }): ReactElement | null {
  const { vet, rescheduledToId } = booking;
  if (rescheduledToId) return null;
  if (vet?.isVerified && !needsReplacement(booking)) {
    return <Button label="Book again" variant="soft" onPress={() => openRebookingForm(booking, vet.id)} />;
  }
  return <Button label="Find another vet" variant="soft" onPress={openVetSearch} />;
}
