import type { ReactElement, ReactNode } from 'react';

import { getErrorMessage, isUnavailableError, OfflineError } from '@/core/api';
import { EmptyState, ErrorState } from '@/ui';

/** The part of a query result, paged or not, that the components of this directory read. */
export interface QueryState<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

interface QueryErrorProps {
  query: QueryState<unknown>;
  /** `compact` suits one section of a screen. */
  variant?: 'plain' | 'compact';
}

interface QueryViewProps<Data> extends QueryErrorProps {
  query: QueryState<Data>;
  skeleton: ReactNode;
  /** Replaces the generic state for a resource that is missing or forbidden. */
  unavailableState?: ReactElement;
  children: (data: Data) => ReactNode;
}

/** Renders a query's skeleton, error or content. Cached content stays when a refetch fails offline. */
export function QueryView<Data>({
  query,
  skeleton,
  unavailableState,
  variant,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined && !isUnavailableError(query.error)) return children(query.data);
  if (unavailableState && isUnavailableError(query.error)) return unavailableState;
  if (query.error !== null) return <QueryError query={query} variant={variant} />;
  return skeleton;
}

function QueryError({ query: { error, refetch }, variant }: QueryErrorProps): ReactElement {
  if (isUnavailableError(error)) {
    return (
      <EmptyState
        artwork="search"
        title="We can't show this"
        message={getErrorMessage(error)}
        variant={variant}
      />
    );
  }

  const retryProps = { variant, onRetry: () => void refetch() };
  if (error instanceof OfflineError) {
    return (
      <ErrorState title="You're offline" message="Check your connection and try again." {...retryProps} />
    );
  }
  return <ErrorState message={getErrorMessage(error)} {...retryProps} />;
}
