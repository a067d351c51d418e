import type { ReactElement } from 'react';

import { isUnavailableError } from '@/core/api';
import { QueryView } from '@/core/components';
import type { Booking } from '@/core/queries/bookings';
import { useSharedPetRecord } from '@/core/queries/record-access';
import { getCalendarDate, useNow } from '@/core/time';
import { BookingOutcomeBanner } from '@/features/bookings/booking-outcome-banner';
import { useMarkSubjectRead } from '@/features/notifications/use-mark-subject-read';
import { AllergyBanner } from '@/features/pets/allergy-banner';
import { VetSummarySection } from '@/features/visit-summaries/vet-summary-section';
import { Banner, EmptyState, ListSkeleton } from '@/ui';

import { BookedPetHeading } from './booked-pet-heading';
import { BookingRows } from './booking-rows';
import { CancellationCutoffBanner } from './cancellation-cutoff-banner';
import { openCompletionForm } from './open-completion-form';
import { describeClosedRecord, hasRecordAccess } from './record-access';
import { SharedRecordSections } from './shared-record-sections';

export function VetBookingSections({ booking }: { booking: Booking }): ReactElement {
  const now = useNow();
  const today = getCalendarDate(now);
  const isRecordShared = hasRecordAccess(booking, now);
  const recordQuery = useSharedPetRecord(booking.id, isRecordShared);
  const record = isRecordShared && !isUnavailableError(recordQuery.error) ? recordQuery.data : undefined;
  useMarkSubjectRead(booking.id);

  return (
    <>
      <BookedPetHeading booking={booking} record={record} today={today} />
      {record && <AllergyBanner allergies={record.pet.allergies} />}
      {isRecordShared && recordQuery.isLoadingError && booking.pet?.hasAllergies && (
        <Banner tone="danger" lead="Has allergies." message="Load the record to see which." />
      )}
      <BookingOutcomeBanner booking={booking} />
      <BookingRows booking={booking} />
      <CancellationCutoffBanner booking={booking} />
      {booking.status === 'completed' && booking.pet && (
        <VetSummarySection
          bookingId={booking.id}
          onWrite={isRecordShared ? () => openCompletionForm(booking.id) : undefined}
        />
      )}
      {isRecordShared ? (
        <QueryView query={recordQuery} variant="compact" skeleton={<ListSkeleton count={3} />}>
          {(loadedRecord) => <SharedRecordSections record={loadedRecord} today={today} />}
        </QueryView>
      ) : (
        <EmptyState
          variant="compact"
          artwork="records"
          title="The health record is closed"
          message={describeClosedRecord(booking)}
        />
      )}
    </>
  );
}
