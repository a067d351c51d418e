import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';

import { limits } from '@/core/api';
import { WriteErrorBanner } from '@/core/components';
import { FormTextField } from '@/core/forms';
import { type Booking, useTransitionBooking } from '@/core/queries/bookings';
import { AppText, Button, Chip, Row, Sheet, useToast } from '@/ui';

export interface BookingSheetProps {
  booking: Booking;
  isOpen: boolean;
  onClose: () => void;
}

interface TransitionSheetProps extends Omit<BookingSheetProps, 'isOpen'> {
  status: 'declined' | 'cancelled';
  schema: z.ZodType<{ reason: string | null }, { reason: string }>;
  title: string;
  message: string;
  reasonLabel: string;
  suggestedReasons: string[];
  confirmLabel: string;
  dismissLabel: string;
  successMessage: string;
}

/** Asks for a reason, and then ends the booking with `status`. */
export function TransitionSheet({
  booking,
  onClose,
  status,
  schema,
  ...text
}: TransitionSheetProps): ReactElement {
  const transition = useTransitionBooking();
  const { showToast } = useToast();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { reason: '' } });

  function handleSuccess(): void {
    onClose();
    showToast({ message: text.successMessage });
  }

  const submitForm = form.handleSubmit(({ reason }) =>
    transition.mutate({ id: booking.id, status, reason }, { onSuccess: handleSuccess }),
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={text.title}
      isDismissible={!form.formState.isDirty}
      footer={
        <>
          <Button
            label={text.confirmLabel}
            variant="danger"
            isLoading={transition.isPending}
            onPress={submitForm}
          />
          <Button label={text.dismissLabel} variant="outline" onPress={onClose} />
        </>
      }
    >
      <WriteErrorBanner error={transition.error} />
      <AppText color="textMuted">{text.message}</AppText>
      <FormTextField
        control={form.control}
        name="reason"
        label={text.reasonLabel}
        multiline
        minLineCount={2}
        characterLimit={limits.TransitionBookingRequest.reason}
      />
      <Row gap="sm" isWrapping>
        {text.suggestedReasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            onPress={() => form.setValue('reason', reason, { shouldDirty: true, shouldValidate: true })}
          />
        ))}
      </Row>
    </Sheet>
  );
}
