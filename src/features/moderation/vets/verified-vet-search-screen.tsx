import type { ReactElement } from 'react';

import { PagedListScreen } from '@/core/components';
import { queryKeys } from '@/core/queries/query-keys';
import { useRefresh } from '@/core/queries/use-refresh';
import { useVerifiedVetSearch } from '@/core/queries/vet-submissions';
import { useListFilters } from '@/features/categories/use-list-filters';
import { EmptyState, SearchField, StackHeader } from '@/ui';

import { SubmissionCard } from './submission-card';
import { SubmissionCardSkeleton } from './submission-card-skeleton';

export function VerifiedVetSearchScreen(): ReactElement {
  const { search: searchText = '', searchFieldProps } = useListFilters();
  const query = useVerifiedVetSearch(searchText);
  // Unlike query.refetch, this sends no request while searchText is empty.
  const refreshResults = useRefresh(queryKeys.moderation);

  return (
    <PagedListScreen
      query={query}
      onRefresh={refreshResults}
      header={<StackHeader title="Verified vets" fallbackHref="/moderation" />}
      listHeader={
        <SearchField placeholder="Name, clinic or licence number" autoFocus {...searchFieldProps} />
      }
      getItemKey={(vet) => vet.id}
      renderItem={(vet) => <SubmissionCard vet={vet} />}
      skeleton={searchText === '' ? <SearchPrompt /> : <SubmissionCardSkeleton />}
      empty={
        <EmptyState
          artwork="search"
          title="No verified vet matches"
          message="Check the spelling, or try fewer words."
        />
      }
    />
  );
}

function SearchPrompt(): ReactElement {
  return (
    <EmptyState
      artwork="search"
      title="Find a verified vet"
      message="Look up a vet to check their licence again or revoke their verification."
    />
  );
}
