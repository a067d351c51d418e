import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn, useFormState } from 'react-hook-form';

import { WriteErrorBanner } from '@/core/components';
import { showFieldErrors, UnsavedChangesGuard, useInvalidFormToast } from '@/core/forms';
import { Button, FormScreen, goBack, StackHeader, useToast } from '@/ui';

interface SaveMutation<Output> {
  mutate: (values: Output, callbacks: { onSuccess: () => void; onError: (error: Error) => void }) => void;
  error: Error | null;
  isPending: boolean;
  isSuccess: boolean;
}

interface RecordFormScreenProps<Values extends FieldValues, Output> {
  title: string;
  parentHref: Href;
  form: UseFormReturn<Values, unknown, Output>;
  mutation: SaveMutation<NoInfer<Output>>;
  submitLabel?: string;
  successMessage: string;
  onSaved?: (values: Output) => void;
  children: ReactNode;
}

/** The frame of the forms that write to a pet's record. Submitting runs `mutation` and goes back. */
export function RecordFormScreen<Values extends FieldValues, Output>({
  title,
  parentHref,
  form,
  mutation,
  submitLabel = 'Save',
  successMessage,
  onSaved,
  children,
}: RecordFormScreenProps<Values, Output>): ReactElement {
  const { isDirty } = useFormState({ control: form.control });
  const { showToast } = useToast();
  const showInvalidFormToast = useInvalidFormToast();

  function saveValues(values: Output): void {
    mutation.mutate(values, {
      onSuccess: () => {
        showToast({ message: successMessage });
        goBack(parentHref);
        onSaved?.(values);
      },
      onError: (error) => showFieldErrors(form, error),
    });
  }

  return (
    <FormScreen
      header={<StackHeader title={title} variant="close" fallbackHref={parentHref} />}
      banner={<WriteErrorBanner error={mutation.error} />}
      footer={
        <Button
          label={submitLabel}
          isLoading={mutation.isPending}
          onPress={form.handleSubmit(saveValues, showInvalidFormToast)}
        />
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
      <UnsavedChangesGuard hasChanges={isDirty} mutation={mutation} />
    </FormScreen>
  );
}
