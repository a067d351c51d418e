import type { ReactElement } from 'react';

import { useSignOut } from '@/core/queries/auth';
import { useOptionalAccount } from '@/core/session';
import { Button, Column, Logo, ProgressBar, Row, StackHeader } from '@/ui';

import { SETUP_STEPS } from './setup-steps';

interface SetupHeaderProps {
  stepIndex: number;
  onPreviousStep: () => void;
}

export function SetupHeader({ stepIndex, onPreviousStep }: SetupHeaderProps): ReactElement {
  const account = useOptionalAccount();
  const signOut = useSignOut();
  const stepLabel = `Step ${stepIndex + 1} of ${SETUP_STEPS.length}`;
  // Once the account exists its role is fixed, so there is no role choice to go back to.
  const canGoBack = stepIndex > 0 || account === null;

  return (
    <Column gap="md">
      {canGoBack ? (
        <StackHeader
          title={stepLabel}
          fallbackHref="/setup"
          onBack={stepIndex > 0 ? onPreviousStep : undefined}
        />
      ) : (
        <Row justify="space-between">
          <Logo />
          <Button label="Sign out" variant="text" size="small" onPress={() => signOut.mutate()} />
        </Row>
      )}
      <ProgressBar label={stepLabel} value={(stepIndex + 1) / SETUP_STEPS.length} />
    </Column>
  );
}
