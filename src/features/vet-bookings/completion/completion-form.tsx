import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { formatWeight } from '@/core/format';
import { FormTextField } from '@/core/forms';
import type { Booking } from '@/core/queries/bookings';
import { useSharedPetRecord } from '@/core/queries/record-access';
import { useCompleteBooking } from '@/core/queries/visit-summaries';
import { formatDate, getCalendarDate } from '@/core/time';
import { getOwnerName, getPetName } from '@/features/bookings/booking-text';
import { RecordFormScreen } from '@/features/pets/forms/record-form-screen';
import { PrescriptionEntryRow, VaccinationEntryRow } from '@/features/visit-summaries/entry-rows';
import { AppText } from '@/ui';

import { EntryListField } from './entry-list-field';
import { PrescriptionSheet } from './prescription-sheet';
import { optionalSummarySchema, requiredSummarySchema, summaryLimits } from './summary-form';
import { VaccinationSheet } from './vaccination-sheet';

/** Completes a booking with an optional summary, or sends the summary of a booking that is already completed. */
export function CompletionForm({ booking }: { booking: Booking }): ReactElement {
  const isCompleted = booking.status === 'completed';
  const form = useForm({
    resolver: zodResolver(isCompleted ? requiredSummarySchema : optionalSummarySchema),
    defaultValues: { note: '', weightKg: '', vaccinations: [], prescriptions: [] },
  });
  const { control } = form;
  const { field: vaccinationsField } = useController({ control, name: 'vaccinations' });
  const { field: prescriptionsField } = useController({ control, name: 'prescriptions' });
  const completeBooking = useCompleteBooking(booking.id);
  const { data: record } = useSharedPetRecord(booking.id, booking.recordAccessEndsAt !== null);
  const lastWeight = record?.weights.at(-1);
  const visitedOn = getCalendarDate(booking.startsAt, booking.timeZone);

  return (
    <RecordFormScreen
      title="Visit summary"
      parentHref={`/visits/${booking.id}`}
      form={form}
      mutation={completeBooking}
      submitLabel={isCompleted ? 'Send summary' : 'Complete visit'}
      successMessage={isCompleted ? 'Summary sent' : 'Visit completed'}
    >
      <AppText color="textMuted">
        {`${getOwnerName(booking)} gets this summary and can add it to ${getPetName(booking)}'s record. You can't edit it once it's sent.`}
      </AppText>
      <FormTextField
        control={control}
        name="note"
        label="Note for the owner (optional)"
        placeholder="What you found, and what to do at home"
        multiline
        characterLimit={summaryLimits.note}
      />
      <FormTextField
        control={control}
        name="weightKg"
        label="Weight (optional)"
        suffix="kg"
        inputMode="decimal"
        hint={
          lastWeight && `It was ${formatWeight(lastWeight.weightKg)} on ${formatDate(lastWeight.measuredOn)}.`
        }
      />
      <EntryListField
        label="Vaccinations given"
        entryName="vaccination"
        entries={vaccinationsField.value}
        maxCount={summaryLimits.vaccinations}
        onChange={vaccinationsField.onChange}
        rowComponent={VaccinationEntryRow}
        renderSheet={(sheetProps) => (
          <VaccinationSheet {...sheetProps} species={booking.pet?.species ?? 'other'} visitedOn={visitedOn} />
        )}
      />
      <EntryListField
        label="Prescriptions"
        entryName="prescription"
        entries={prescriptionsField.value}
        maxCount={summaryLimits.prescriptions}
        onChange={prescriptionsField.onChange}
        rowComponent={PrescriptionEntryRow}
        renderSheet={(sheetProps) => (
          <PrescriptionSheet
            {...sheetProps}
            allergies={record?.pet.allergies ?? null}
            visitedOn={visitedOn}
          />
        )}
      />
    </RecordFormScreen>
  );
}
