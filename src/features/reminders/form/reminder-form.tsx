import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { limits } from '@/core/api';
import { WriteErrorBanner } from '@/core/components';
import { DateField } from '@/core/device/date-field';
import { TimeField } from '@/core/device/time-field';
import { FormTextField, UnsavedChangesGuard, useInvalidFormToast } from '@/core/forms';
import { getToday } from '@/core/time';
import { NotificationPermissionBanner } from '@/features/notifications/notification-permission-banner';
import { Button, Column, FormScreen, StackHeader } from '@/ui';

import { createReminderFormSchema, type ReminderFormValues } from './reminder-form-schema';
import { ReminderPetField } from './reminder-pet-field';
import { RepeatField } from './repeat-field';
import { TitleSuggestions } from './title-suggestions';

interface ReminderFormProps {
  heading: string;
  defaultValues: ReminderFormValues;
  /** A vaccination's reminder stays with the vaccinated pet. */
  isPetFixed?: boolean;
  mutation: { isPending: boolean; isSuccess: boolean; error: Error | null };
  onSubmit: (values: ReminderFormValues) => void;
}

export function ReminderForm({
  heading,
  defaultValues,
  isPetFixed = false,
  mutation,
  onSubmit,
}: ReminderFormProps): ReactElement {
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createReminderFormSchema(defaultValues)),
    defaultValues,
  });
  const showInvalidFormToast = useInvalidFormToast();

  return (
    <FormScreen
      header={<StackHeader title={heading} variant="close" fallbackHref="/reminders" />}
      banner={<WriteErrorBanner error={mutation.error} />}
      footer={
        <Button
          label="Save"
          isLoading={mutation.isPending}
          onPress={handleSubmit(onSubmit, showInvalidFormToast)}
        />
      }
    >
      <Column gap="sm">
        <FormTextField
          control={control}
          name="title"
          label="Title"
          placeholder="What needs doing?"
          returnKeyType="done"
          characterLimit={limits.CreateReminderRequest.title}
        />
        {defaultValues.title === '' && (
          <TitleSuggestions
            onSelect={(title) => setValue('title', title, { shouldDirty: true, shouldValidate: true })}
          />
        )}
      </Column>
      {!isPetFixed && (
        <Controller
          control={control}
          name="petId"
          render={({ field }) => <ReminderPetField value={field.value} onChange={field.onChange} />}
        />
      )}
      <Controller
        control={control}
        name="date"
        rules={{ deps: 'time' }}
        render={({ field, fieldState }) => (
          <DateField
            label="Date"
            value={field.value}
            onChange={field.onChange}
            minimumDate={getToday()}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="time"
        render={({ field, fieldState }) => (
          <TimeField
            label="Time"
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="repeat"
        render={({ field }) => <RepeatField value={field.value} onChange={field.onChange} />}
      />
      <NotificationPermissionBanner trigger="when this reminder is due" />
      <UnsavedChangesGuard hasChanges={formState.isDirty} mutation={mutation} />
    </FormScreen>
  );
}
