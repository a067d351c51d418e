import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage, limits } from '@/core/api';
import { formatCount } from '@/core/format';
import { createRequiredTextSchema, FormTextField } from '@/core/forms';
import { ConfirmSheet, type SheetStateProps } from '@/ui';

const MAX_REASON_LENGTH = limits.CreateBlockedPeriodRequest.reason;
const DEFAULT_REASON = "Sorry, I can't be at the clinic then. Please choose another time.";

const reasonSchema = z.object({
  reason: createRequiredTextSchema(MAX_REASON_LENGTH, 'Write a short message.'),
});

interface CancellationReasonSheetProps extends SheetStateProps {
  bookingCount: number;
  mutation: { isPending: boolean; error: Error | null };
  onConfirm: (reason: string) => void;
}

export function CancellationReasonSheet({
  bookingCount,
  mutation,
  onConfirm,
  ...sheetProps
}: CancellationReasonSheetProps): ReactElement {
  const form = useForm({ resolver: zodResolver(reasonSchema), defaultValues: { reason: DEFAULT_REASON } });

  return (
    <ConfirmSheet
      {...sheetProps}
      title="Let the owners know"
      message="Each owner gets your message and can pick another of your free slots."
      confirmLabel={bookingCount > 0 ? `Cancel ${formatCount(bookingCount, 'booking')} and save` : 'Save'}
      cancelLabel="Keep editing"
      isDestructive
      isLoading={mutation.isPending}
      errorMessage={mutation.error && getErrorMessage(mutation.error)}
      onConfirm={form.handleSubmit(({ reason }) => onConfirm(reason))}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label="Message to owners"
        multiline
        characterLimit={MAX_REASON_LENGTH}
      />
    </ConfirmSheet>
  );
}
