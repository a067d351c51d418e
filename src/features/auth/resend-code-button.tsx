import { type ReactElement, useState } from 'react';

import { hasErrorCode } from '@/core/api';
import { useErrorToast } from '@/core/components';
import { useRequestCode } from '@/core/queries/auth';
import { formatTime, useNow } from '@/core/time';
import { Button, useToast } from '@/ui';

import { getResendTime } from './resend-time';

const SECOND_MS = 1000;
const MAX_COUNTDOWN_SECONDS = 60;

interface ResendCodeButtonProps {
  email: string;
  initialResendAt: Date;
  onSent: () => void;
}

export function ResendCodeButton({ email, initialResendAt, onSent }: ResendCodeButtonProps): ReactElement {
  const requestCode = useRequestCode();
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  const [resendAt, setResendAt] = useState(initialResendAt);
  const waitText = formatWait(resendAt, useNow(SECOND_MS));

  function handleSuccess(): void {
    setResendAt(getResendTime(null));
    showToast({ message: 'New code sent' });
    onSent();
  }

  function handleError(error: Error): void {
    if (hasErrorCode(error, 'code_limit_reached')) setResendAt(getResendTime(error));
    showErrorToast(error);
  }

  return (
    <Button
      variant="text"
      align="center"
      label={waitText === null ? 'Send a new code' : `Send a new code ${waitText}`}
      isDisabled={waitText !== null}
      isLoading={requestCode.isPending}
      onPress={() => requestCode.mutate({ email }, { onSuccess: handleSuccess, onError: handleError })}
    />
  );
}

/** "in 24 s", "at 10:30", or null once `resendAt` has passed. */
function formatWait(resendAt: Date, now: Date): string | null {
  const remainingSeconds = Math.ceil((resendAt.getTime() - now.getTime()) / SECOND_MS);
  if (remainingSeconds > MAX_COUNTDOWN_SECONDS) return `at ${formatTime(resendAt)}`;
  return remainingSeconds > 0 ? `in ${remainingSeconds} s` : null;
}
