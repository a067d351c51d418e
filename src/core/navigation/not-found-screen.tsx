import type { ReactElement } from 'react';

import { useSessionStage } from '@/core/session';
import { Column, EmptyState, goBack, Screen } from '@/ui';

const START_HREFS_BY_STAGE = {
  restoring: '/',
  signedOut: '/welcome',
  loadingAccount: '/',
  needsAccount: '/setup',
  needsVetProfile: '/setup/vet',
  ready: '/',
} as const;

export function NotFoundScreen(): ReactElement {
  const startHref = START_HREFS_BY_STAGE[useSessionStage()];
  return (
    <Screen>
      <Column flex={1} justify="center">
        <EmptyState
          artwork="search"
          title="We can't find that page"
          message="The link may be out of date."
          action={{ label: 'Back to Tailwell', onPress: () => goBack(startHref) }}
        />
      </Column>
    </Screen>
  );
}
