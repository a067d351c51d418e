import type { ReactElement } from 'react';

import { getErrorMessage, hasErrorCode } from '@/core/api';
import { useSession } from '@/core/session';
import { AppText, Banner } from '@/ui';

/** A banner replaces the tagline, so that the form stays in view. */
export function WelcomeMessage({ requestError }: { requestError: Error | null }): ReactElement {
  const { endReason } = useSession();
  // After code_limit_reached, EmailForm opens the code screen instead.
  if (requestError !== null && !hasErrorCode(requestError, 'code_limit_reached')) {
    return <Banner tone="warning" message={getErrorMessage(requestError)} />;
  }
  if (endReason === 'expired') {
    return <Banner tone="warning" lead="Your session has ended." message="Sign in again." />;
  }
  if (endReason === 'accountDeleted') {
    return <Banner tone="info" lead="Your account is deleted." message="You're welcome back any time." />;
  }
  return (
    <AppText color="textMuted">Book visits, ask vets for free and keep every record in one place.</AppText>
  );
}
