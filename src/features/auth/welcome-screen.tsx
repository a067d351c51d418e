import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { AppText, Column, FormScreen, InlineLink } from '@/ui';

import { EmailForm } from './email-form';
import { WelcomeHero } from './welcome-hero';
import { WelcomeMessage } from './welcome-message';

export function WelcomeScreen(): ReactElement {
  const [requestError, setRequestError] = useState<Error | null>(null);

  return (
    <FormScreen hero={<WelcomeHero />}>
      <Column gap="sm">
        <AppText variant="display" role="heading">
          {'A good vet,\nclose to home.'}
        </AppText>
        <WelcomeMessage requestError={requestError} />
      </Column>
      <EmailForm onErrorChange={setRequestError} />
      <AppText variant="caption" color="textMuted" align="center">
        By continuing you accept the <InlineLink onPress={() => router.navigate('/terms')}>Terms</InlineLink>{' '}
        and <InlineLink onPress={() => router.navigate('/privacy')}>Privacy notice</InlineLink>.
      </AppText>
    </FormScreen>
  );
}
