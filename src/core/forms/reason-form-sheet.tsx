import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';

import { WriteErrorBanner } from '@/core/components';
import { AppText, Button, Chip, Row, Sheet, useToast } from '@/ui';

import { FormTextField } from './form-text-field';

export interface ReasonFormText {
  title: string;
  message: string;
  reasonLabel: string;
  suggestedReasons: string[];
  confirmLabel: string;
  dismissLabel: string;
  successMessage: string;
}

interface ReasonFormSheetProps<Reason> extends ReasonFormText {
  schema: z.ZodType<{ reason: Reason }, { reason: string }>;
  characterLimit: number;
  mutation: { isPending: boolean; error: Error | null };
  onSubmit: (reason: Reason, onSuccess: () => void) => void;
  onClose: () => void;
}

/** Confirms a destructive action with a written reason. It is open for as long as it is mounted. */
export function ReasonFormSheet<Reason>({
  schema,
  characterLimit,
  mutation,
  onSubmit,
  onClose,
  ...text
}: ReasonFormSheetProps<Reason>): ReactElement {
  const { showToast } = useToast();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { reason: '' } });

  function handleSuccess(): void {
    onClose();
    showToast({ message: text.successMessage });
  }

  const submitForm = form.handleSubmit(({ reason }) => onSubmit(reason, handleSuccess));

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
            isLoading={mutation.isPending}
            onPress={submitForm}
          />
          <Button label={text.dismissLabel} variant="outline" onPress={onClose} />
        </>
      }
    >
      <WriteErrorBanner error={mutation.error} />
      <AppText color="textMuted">{text.message}</AppText>
      <FormTextField
        control={form.control}
        name="reason"
        label={text.reasonLabel}
        multiline
        minLineCount={2}
        characterLimit={characterLimit}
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
