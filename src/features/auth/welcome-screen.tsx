import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useRequestCode } from '@/core/queries/auth';
import { AppText, Column, FormScreen, InlineLink } from '@/ui';

import { EmailForm } from './email-form';
import { WelcomeHero } from './welcome-hero';
import { WelcomeMessage } from './welcome-message';

export function WelcomeScreen(): ReactElement {
  const requestCode = useRequestCode();

  return (
    <FormScreen hero={<WelcomeHero />}>
      <Column gap="sm">
        <AppText variant="display" role="heading">
          {'A good vet,\nclose to home.'}
        </AppText>
        <WelcomeMessage requestError={requestCode.error} />
      </Column>
      <EmailForm requestCode={requestCode} />
      <AppText variant="caption" color="textMuted" align="center">
        By continuing you accept the <InlineLink onPress={() => router.navigate('/terms')}>Terms</InlineLink>{' '}
        and <InlineLink onPress={() => router.navigate('/privacy')}>Privacy notice</InlineLink>.
      </AppText>
    </FormScreen>
  );
}
