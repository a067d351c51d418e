import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { hasErrorCode, type Schemas } from '@/core/api';
import { QueryView, WriteErrorBanner } from '@/core/components';
import { UnsavedChangesGuard } from '@/core/forms';
import { useAffectedBookings, useCreateBlockedPeriod } from '@/core/queries/blocked-periods';
import { useSchedule } from '@/core/queries/schedule';
import { getCalendarDate, useNow } from '@/core/time';
import { Button, FormScreen, goBack, ListSkeleton, StackHeader, useSheetState, useToast } from '@/ui';

import { ClinicTimeZoneLabel } from '../clinic-time-zone-label';
import { AffectedBookingsSections } from './affected-bookings-sections';
import { CancellationReasonSheet } from './cancellation-reason-sheet';
import { PeriodFields } from './period-fields';
import { createPeriodSchema, DEFAULT_PERIOD_VALUES } from './period-schema';

export function NewBlockedPeriodScreen(): ReactElement {
  const { showToast } = useToast();
  const reasonSheet = useSheetState();
  const createPeriod = useCreateBlockedPeriod();
  const now = useNow();
  const today = getCalendarDate(now, useSchedule().data?.timeZone);

  const periodSchema = createPeriodSchema(today);
  const form = useForm({ resolver: zodResolver(periodSchema), defaultValues: DEFAULT_PERIOD_VALUES });
  const { data: period } = periodSchema.safeParse(useWatch({ control: form.control }));
  const affectedQuery = useAffectedBookings(period);
  const bookingIds = affectedQuery.data?.bookingsToEnd.map((booking) => booking.id) ?? [];
  const needsReason = bookingIds.length > 0;

  function savePeriod(request: Schemas['CreateBlockedPeriodRequest']): void {
    createPeriod.mutate(request, {
      onSuccess: () => {
        reasonSheet.close();
        showToast({ message: needsReason ? 'Time off added and owners notified' : 'Time off added' });
        goBack('/time-off');
      },
      onError: (error) => {
        // The sheet covers the list, and the vet must see each booking before cancelling it.
        if (hasErrorCode(error, 'affected_bookings_changed')) reasonSheet.close();
      },
    });
  }

  return (
    <FormScreen
      header={<StackHeader title="Add time off" variant="close" fallbackHref="/time-off" />}
      banner={<WriteErrorBanner error={reasonSheet.props.isOpen ? null : createPeriod.error} />}
      footer={
        <Button
          label={needsReason ? 'Continue' : 'Save'}
          isLoading={createPeriod.isPending || affectedQuery.isLoading}
          onPress={form.handleSubmit(needsReason ? reasonSheet.open : savePeriod)}
        />
      }
    >
      <PeriodFields control={form.control} today={today} />
      <ClinicTimeZoneLabel />
      {period && (
        <>
          <QueryView
            query={affectedQuery}
            variant="compact"
            skeleton={<ListSkeleton count={2} hasPetAvatars />}
          >
            {(affectedBookings) => <AffectedBookingsSections {...affectedBookings} now={now} />}
          </QueryView>
          <CancellationReasonSheet
            {...reasonSheet.props}
            bookingCount={bookingIds.length}
            mutation={createPeriod}
            onConfirm={(reason) => savePeriod({ ...period, bookingIds, reason })}
          />
        </>
      )}
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} mutation={createPeriod} />
    </FormScreen>
  );
}
