import { zodResolver } from '@hookform/resolvers/zod';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { limits } from '@/core/api';
import { WriteErrorBanner } from '@/core/components';
import {
  createRequiredTextSchema,
  FormTextField,
  optionalPhoneSchema,
  showFieldErrors,
  UnsavedChangesGuard,
} from '@/core/forms';
import { useCreateAccount } from '@/core/queries/account';
import { CityField } from '@/features/cities/city-field';
import { Button, FormScreen, StackHeader, StepHeading } from '@/ui';

const ownerSetupSchema = z.object({
  name: createRequiredTextSchema(limits.CreateAccountRequest.name, 'Enter your name.'),
  phone: optionalPhoneSchema,
  city: z.string().min(1, 'Choose your city.'),
});

export function OwnerSetupScreen(): ReactElement {
  const createAccount = useCreateAccount();
  const form = useForm({
    resolver: zodResolver(ownerSetupSchema),
    defaultValues: { name: '', phone: '', city: '' },
  });

  // On success the route guards replace setup with Home.
  const submitForm = form.handleSubmit((values) => {
    createAccount.mutate({ ...values, role: 'owner' }, { onError: (error) => showFieldErrors(form, error) });
  });

  return (
    <FormScreen
      header={<StackHeader fallbackHref="/setup" />}
      banner={<WriteErrorBanner error={createAccount.error} />}
      footer={<Button label="Get started" isLoading={createAccount.isPending} onPress={submitForm} />}
    >
      <StepHeading title="About you">A few details, so that vets know who is coming.</StepHeading>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="First and last name"
        icon={UserIcon}
        hint="Questions and reviews show only your first name."
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label="Phone (optional)"
        placeholder="Mobile number"
        icon={PhoneIcon}
        hint="Only a vet you book can see it."
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="city"
        render={({ field, fieldState }) => (
          <CityField value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
        )}
      />
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} mutation={createAccount} />
    </FormScreen>
  );
}
