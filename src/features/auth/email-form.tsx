import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage, hasErrorCode, type Schemas } from '@/core/api';
import { FormTextField } from '@/core/forms';
import type { ApiMutation } from '@/core/queries/use-api-mutation';
import { Button, Column, useToast } from '@/ui';

import { getResendTime } from './resend-time';

const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .min(1, 'Enter your email address.')
    .pipe(z.email('Enter an email address like you@example.com.')),
});

interface EmailFormProps {
  requestCode: ApiMutation<unknown, Schemas['SendCodeRequest']>;
}

export function EmailForm({ requestCode }: EmailFormProps): ReactElement {
  const { showToast } = useToast();
  const form = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: { email: '' } });

  const submitForm = form.handleSubmit((values) => {
    requestCode.mutate(values, {
      onSuccess: () => openCodeScreen(values.email, getResendTime(null)),
      onError: (error) => handleError(values.email, error),
    });
  });

  function handleError(email: string, error: Error): void {
    if (hasErrorCode(error, 'code_limit_reached')) {
      // The previous code may still be valid, so the user must be able to enter it.
      showToast({ tone: 'info', message: getErrorMessage(error) });
      openCodeScreen(email, getResendTime(error));
    }
  }

  return (
    <Column gap="lg">
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        placeholder="you@example.com"
        icon={EnvelopeSimpleIcon}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <Button label="Email me a code" isLoading={requestCode.isPending} onPress={submitForm} />
    </Column>
  );
}

function openCodeScreen(email: string, resendAt: Date): void {
  router.navigate({ pathname: '/code', params: { email, resendAt: resendAt.toISOString() } });
}
