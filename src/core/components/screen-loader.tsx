import type { ReactElement, ReactNode } from 'react';

import { isUnavailableError } from '@/core/api';
import { Screen } from '@/ui';

import { type QueryState, QueryView } from './query-view';

interface ScreenLoaderProps<Data> {
  query: QueryState<Data>;
  header: ReactNode;
  skeleton: ReactNode;
  unavailableState?: ReactElement;
  children: (data: Data) => ReactElement;
}

/** A QueryView for content that is a whole screen, such as a form whose footer needs the data. */
export function ScreenLoader<Data>({
  query,
  header,
  skeleton,
  unavailableState,
  children,
}: ScreenLoaderProps<Data>): ReactElement {
  if (query.data !== undefined && !isUnavailableError(query.error)) return children(query.data);
  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={skeleton} unavailableState={unavailableState}>
        {children}
      </QueryView>
    </Screen>
  );
}
