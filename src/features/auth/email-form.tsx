import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage, hasErrorCode } from '@/core/api';
import { FormTextField } from '@/core/forms';
import { useRequestCode } from '@/core/queries/auth';
import { Button, Column } from '@/ui';

import { getResendTime } from './resend-time';

const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .min(1, 'Enter your email address.')
    .pipe(z.email('Enter an email address like you@example.com.')),
});

export function EmailForm(): ReactElement {
  const requestCode = useRequestCode();
  const form = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: { email: '' } });

  const submitForm = form.handleSubmit(({ email }) => {
    requestCode.mutate({ email }, { onSettled: (_data, error) => handleResult(email, error) });
  });

  function handleResult(email: string, error: Error | null): void {
    // At the limit the user already has a code, and must still be able to enter it.
    if (error === null || hasErrorCode(error, 'code_limit_reached')) {
      router.push({ pathname: '/code', params: { email, resendAt: getResendTime(error).toISOString() } });
    } else {
      form.setError('email', { message: getErrorMessage(error) });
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
