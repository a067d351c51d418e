import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { WriteErrorBanner } from '@/core/components';
import { showFieldErrors, UnsavedChangesGuard, useInvalidFormToast } from '@/core/forms';
import { useUpdateAccount } from '@/core/queries/account';
import { useAccount } from '@/core/session';
import { OwnerDetailsFields, ownerDetailsSchema } from '@/features/auth/owner-details-fields';
import { Button, FormScreen, goBack, StackHeader, useToast } from '@/ui';

export function EditDetailsScreen(): ReactElement {
  const { name, phone, city } = useAccount();
  const updateAccount = useUpdateAccount();
  const { showToast } = useToast();
  const showInvalidFormToast = useInvalidFormToast();
  const form = useForm({
    resolver: zodResolver(ownerDetailsSchema),
    defaultValues: { name, phone: phone ?? '', city: city ?? '' },
  });

  const submitForm = form.handleSubmit((values) => {
    updateAccount.mutate(values, {
      onSuccess: () => {
        showToast({ message: 'Details saved' });
        goBack('/profile');
      },
      onError: (error) => showFieldErrors(form, error),
    });
  }, showInvalidFormToast);

  return (
    <FormScreen
      header={<StackHeader title="Your details" variant="close" fallbackHref="/profile" />}
      banner={<WriteErrorBanner error={updateAccount.error} />}
      footer={<Button label="Save" isLoading={updateAccount.isPending} onPress={submitForm} />}
    >
      <OwnerDetailsFields form={form} />
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} mutation={updateAccount} />
    </FormScreen>
  );
}
