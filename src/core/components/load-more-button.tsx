import type { ReactElement } from 'react';

import type { PagedQuery } from '@/core/queries/use-paged-query';
import { Button } from '@/ui';

import { useErrorToast } from './use-error-toast';

interface LoadMoreButtonProps {
  query: PagedQuery<unknown>;
  label: string;
}

/** Pages a list that is not a PagedListScreen. Renders nothing once the last page is loaded. */
export function LoadMoreButton({ query, label }: LoadMoreButtonProps): ReactElement | null {
  const showErrorToast = useErrorToast();
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={label}
      variant="outline"
      size="small"
      isLoading={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage({ throwOnError: true }).catch(showErrorToast)}
    />
  );
}
