import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { WriteErrorBanner } from '@/core/components';
import { showFieldErrors, UnsavedChangesGuard, useInvalidFormToast } from '@/core/forms';
import { useCreateAccount } from '@/core/queries/account';
import { Button, FormScreen, StackHeader, StepHeading, useToast } from '@/ui';

import { OwnerDetailsFields, ownerDetailsSchema } from './owner-details-fields';

export function OwnerSetupScreen(): ReactElement {
  const createAccount = useCreateAccount();
  const { hideToast } = useToast();
  const showInvalidFormToast = useInvalidFormToast();
  const form = useForm({
    resolver: zodResolver(ownerDetailsSchema),
    defaultValues: { name: '', phone: '', city: '' },
  });

  // On success the route guards replace setup with Home.
  const submitForm = form.handleSubmit((values) => {
    hideToast();
    createAccount.mutate({ ...values, role: 'owner' }, { onError: (error) => showFieldErrors(form, error) });
  }, showInvalidFormToast);

  return (
    <FormScreen
      header={<StackHeader fallbackHref="/setup" />}
      banner={<WriteErrorBanner error={createAccount.error} />}
      footer={<Button label="Get started" isLoading={createAccount.isPending} onPress={submitForm} />}
    >
      <StepHeading title="About you">A few details, so that vets know who is coming.</StepHeading>
      <OwnerDetailsFields form={form} />
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} mutation={createAccount} />
    </FormScreen>
  );
}
