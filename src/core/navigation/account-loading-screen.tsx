import type { ReactElement } from 'react';

import { getErrorMessage } from '@/core/api';
import { useAccountQuery } from '@/core/queries/account';
import { Column, ErrorState, Screen, Spinner } from '@/ui';

/** Shown at start-up when a session exists but its account is not cached, as after an app update. */
export function AccountLoadingScreen(): ReactElement {
  const { error, refetch } = useAccountQuery();
  return (
    <Screen>
      <Column flex={1} justify="center">
        {error === null ? (
          <Spinner label="Loading your account" />
        ) : (
          <ErrorState
            title="We couldn't load your account"
            message={getErrorMessage(error)}
            onRetry={() => void refetch()}
          />
        )}
      </Column>
    </Screen>
  );
}
