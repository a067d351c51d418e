import { EnvelopeOpenIcon } from 'phosphor-react-native/src/icons/EnvelopeOpen';
import { type ReactElement, useState } from 'react';

import { ApiError, getErrorMessage } from '@/core/api';
import { useSignIn } from '@/core/queries/auth';
import { Banner, BoldText, Button, FormScreen, playWarningHaptic, StackHeader, StepHeading } from '@/ui';

import { CodeInput } from './code-input';
import { ResendCodeButton } from './resend-code-button';
import { CODE_LENGTH } from './sign-in-code';

interface CodeScreenProps {
  email: string;
  /** The ISO 8601 instant from which another code may be requested. */
  resendAt: string;
}

export function CodeScreen({ email, resendAt }: CodeScreenProps): ReactElement {
  const signIn = useSignIn();
  const [code, setCode] = useState('');
  const errorMessage = signIn.error && getErrorMessage(signIn.error);

  function submitCode(completeCode: string): void {
    signIn.mutate({ email, code: completeCode }, { onError: handleError });
  }

  function handleError(error: Error): void {
    playWarningHaptic();
    // After a network or server failure the code may be right, so it stays for another attempt.
    if (isCodeRefused(error)) setCode('');
  }

  function changeCode(nextCode: string): void {
    if (signIn.isPending) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
    else signIn.reset();
  }

  return (
    <FormScreen header={<StackHeader fallbackHref="/welcome" />}>
      <StepHeading title="Check your email">
        Enter the 6-digit code we sent to <BoldText color="text">{email}</BoldText>.
      </StepHeading>
      <CodeInput
        code={code}
        onChange={changeCode}
        error={isCodeRefused(signIn.error) ? errorMessage : null}
      />
      {errorMessage !== null && !isCodeRefused(signIn.error) && (
        <Banner tone="warning" message={errorMessage} />
      )}
      {code.length === CODE_LENGTH && (
        <Button
          label={signIn.isError ? 'Try again' : 'Signing you in'}
          isLoading={!signIn.isError}
          onPress={() => submitCode(code)}
        />
      )}
      <ResendCodeButton email={email} initialResendAt={new Date(resendAt)} onSent={() => changeCode('')} />
      <Banner
        tone="info"
        icon={EnvelopeOpenIcon}
        lead="Can't see it?"
        message="Look in your spam folder. A code works for 10 minutes."
      />
    </FormScreen>
  );
}

function isCodeRefused(error: Error | null): boolean {
  return error instanceof ApiError && error.status === 400;
}
