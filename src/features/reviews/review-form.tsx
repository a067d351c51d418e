import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { limits, type Schemas } from '@/core/api';
import { WriteErrorBanner } from '@/core/components';
import { joinDetails } from '@/core/format';
import { FormTextField, showFieldErrors, UnsavedChangesGuard } from '@/core/forms';
import type { Booking } from '@/core/queries/bookings';
import { useCreateReview } from '@/core/queries/reviews';
import { formatDateTime } from '@/core/time';
import { VetAvatar } from '@/features/photos/vet-avatar';
import { AppText, Button, Column, FormScreen, goBack, useToast } from '@/ui';

import { reviewSchema } from './review-schema';
import { StarsField } from './stars-field';

interface ReviewFormProps {
  header: ReactNode;
  booking: Booking;
  vet: Schemas['VetSummary'];
  initialStars: number;
}

export function ReviewForm({ header, booking, vet, initialStars }: ReviewFormProps): ReactElement {
  const createReview = useCreateReview(booking.id);
  const { showToast } = useToast();
  const form = useForm({
    resolver: zodResolver(reviewSchema),
    defaultValues: { stars: initialStars, comment: '' },
  });

  const submitForm = form.handleSubmit((review) =>
    createReview.mutate(review, {
      onSuccess: () => {
        showToast({ message: 'Thanks for your review' });
        goBack(`/bookings/${booking.id}`);
      },
      onError: (error) => showFieldErrors(form, error),
    }),
  );

  return (
    <FormScreen
      header={header}
      banner={<WriteErrorBanner error={createReview.error} />}
      footer={<Button label="Post review" isLoading={createReview.isPending} onPress={submitForm} />}
    >
      <Column align="center" gap="md">
        <VetAvatar vet={vet} size="xxl" />
        <Column gap="xxs">
          <AppText variant="headingLarge" role="heading" align="center">
            {vet.name}
          </AppText>
          <AppText color="textMuted" align="center">
            {joinDetails(booking.pet?.name, formatDateTime(booking.startsAt, booking.timeZone))}
          </AppText>
        </Column>
      </Column>
      <Controller
        control={form.control}
        name="stars"
        render={({ field, fieldState }) => (
          <StarsField value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
        )}
      />
      <FormTextField
        control={form.control}
        name="comment"
        label="Comment (optional)"
        placeholder="What would help another owner choose?"
        hint="Public, with your first name. It can't be edited later."
        multiline
        characterLimit={limits.CreateReviewRequest.comment}
      />
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} mutation={createReview} />
    </FormScreen>
  );
}
