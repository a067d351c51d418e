import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { hasErrorCode, limits } from '@/core/api';
import { createOptionalTextSchema, FormTextField, UnsavedChangesGuard } from '@/core/forms';
import { type Booking, useCreateBooking, useUpcomingBookings } from '@/core/queries/bookings';
import { FormScreen, playWarningHaptic, useToast } from '@/ui';

import { BookingFooter } from './booking-footer';
import { BookingLimitBanner, MAX_ACTIVE_BOOKING_COUNT } from './booking-limit-banner';
import { NoSlotsScreen } from './no-slots-screen';
import { PetSection } from './pet-section';
import { SlotErrorBanner } from './slot-error-banner';
import { SlotPicker } from './slot-picker';
import type { SlotFormProps } from './slots-loader';
import { usePetSelection } from './use-pet-selection';
import { useSlotSelection } from './use-slot-selection';
import { VetSummary } from './vet-summary';

const formSchema = z.object({ reason: createOptionalTextSchema(limits.CreateBookingRequest.reason) });

export interface BookingDefaults {
  startsAt?: string;
  petId?: string;
  reason?: string;
}

export function BookingForm({
  header,
  vet,
  slots,
  defaults,
}: SlotFormProps & { defaults: BookingDefaults }): ReactElement {
  const { data: upcomingBookings = [] } = useUpcomingBookings();
  const createBooking = useCreateBooking();
  const { showToast } = useToast();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { reason: defaults.reason ?? '' },
  });
  const slotSelection = useSlotSelection(slots.days, createBooking, {
    preferredStartsAt: defaults.startsAt,
    isPreselected: true,
  });
  const petSelection = usePetSelection(defaults.petId);
  if (slotSelection === null) return <NoSlotsScreen header={header} vet={vet} />;

  // After an attempt, the upcoming bookings may include the one that it created.
  const isLimitReached = createBooking.isIdle && upcomingBookings.length >= MAX_ACTIVE_BOOKING_COUNT;
  const isErrorForOtherPet =
    hasErrorCode(createBooking.error, 'pet_already_booked') &&
    createBooking.variables?.petId !== petSelection.pet?.id;
  const error = isErrorForOtherPet ? null : createBooking.error;

  function openBooking(booking: Booking): void {
    showToast({
      message: booking.status === 'accepted' ? 'Your visit is booked' : 'Request sent to the vet',
    });
    router.replace(`/bookings/${booking.id}`);
  }

  function submitForm(fields: { petId: string; startsAt: string }): void {
    void form.handleSubmit(({ reason }) =>
      createBooking.mutate(
        { ...fields, vetId: vet.id, reason },
        { onSuccess: openBooking, onError: playWarningHaptic },
      ),
    )();
  }

  return (
    <FormScreen
      header={header}
      banner={
        isLimitReached || hasErrorCode(error, 'booking_limit_reached') ? (
          <BookingLimitBanner />
        ) : (
          <SlotErrorBanner isSlotTaken={slotSelection.isSlotTaken} error={error} />
        )
      }
      footer={
        <BookingFooter
          vet={vet}
          petSelection={petSelection}
          startsAt={slotSelection.startsAt}
          isLimitReached={isLimitReached}
          isLoading={createBooking.isPending}
          onSubmit={submitForm}
        />
      }
    >
      <VetSummary vet={vet} selection={slotSelection} />
      <PetSection selection={petSelection} />
      <SlotPicker slots={slots} selection={slotSelection} />
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason (optional)"
        placeholder="What should the vet know?"
        multiline
        minLineCount={1}
        characterLimit={limits.CreateBookingRequest.reason}
      />
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} mutation={createBooking} />
    </FormScreen>
  );
}
