import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactElement } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { limits } from '@/core/api';
import { createRequiredTextSchema, FormTextField, optionalPhoneSchema } from '@/core/forms';
import { CityField } from '@/features/cities/city-field';

export const ownerDetailsSchema = z.object({
  name: createRequiredTextSchema(limits.CreateAccountRequest.name, 'Enter your name.'),
  phone: optionalPhoneSchema,
  city: z.string().min(1, 'Choose your city.'),
});

type OwnerDetailsForm = UseFormReturn<
  z.input<typeof ownerDetailsSchema>,
  unknown,
  z.output<typeof ownerDetailsSchema>
>;

export function OwnerDetailsFields({ form }: { form: OwnerDetailsForm }): ReactElement {
  return (
    <>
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
    </>
  );
}
