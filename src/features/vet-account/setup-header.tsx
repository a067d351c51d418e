import type { ReactElement } from 'react';

import { useOptionalAccount } from '@/core/session';
import { Column, Logo, ProgressBar, Row, StackHeader } from '@/ui';

import { SetupMenu } from './setup-menu';
import { SETUP_STEPS } from './setup-steps';

interface SetupHeaderProps {
  stepIndex: number;
  onPreviousStep: () => void;
}

export function SetupHeader({ stepIndex, onPreviousStep }: SetupHeaderProps): ReactElement {
  const account = useOptionalAccount();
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
          <SetupMenu />
        </Row>
      )}
      <ProgressBar label={stepLabel} value={(stepIndex + 1) / SETUP_STEPS.length} />
    </Column>
  );
}
