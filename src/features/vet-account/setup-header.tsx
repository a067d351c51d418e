import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useOptionalAccount } from '@/core/session';
import { AppText, Column, Logo, ProgressBar, Row, sizes, StackHeader } from '@/ui';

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
          <Column style={styles.logo}>
            <Logo />
          </Column>
          <AppText variant="subheading" role="heading">
            {stepLabel}
          </AppText>
          <SetupMenu />
        </Row>
      )}
      <ProgressBar label={stepLabel} value={(stepIndex + 1) / SETUP_STEPS.length} />
    </Column>
  );
}

const styles = StyleSheet.create({
  // The width of the menu button, which centres the title.
  logo: { width: sizes.touchTarget },
});
