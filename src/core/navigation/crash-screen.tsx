import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { Column, ErrorState, Screen } from '@/ui';

/** Replaces the root layout after a render error, so it can use none of that layout's providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <Column flex={1} justify="center">
        <ErrorState
          title="Something went wrong"
          message="Tailwell ran into a problem. Everything you saved is safe."
          onRetry={() => void retry()}
        />
      </Column>
    </Screen>
  );
}
