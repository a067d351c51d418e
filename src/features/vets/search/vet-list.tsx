import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PagedListScreen } from '@/core/components';
import { queryKeys } from '@/core/queries/query-keys';
import type { PagedQuery } from '@/core/queries/use-paged-query';
import { useRefresh } from '@/core/queries/use-refresh';
import type { NearbyVet } from '@/core/queries/vets';
import { useNow } from '@/core/time';

import { VetCardSkeleton } from '../vet-card-skeleton';
import { FilterChips, NameSearchField } from './filter-controls';
import { LocationBanner, type OriginProps } from './location-banner';
import { NoVetsState } from './no-vets-state';
import { ResultsToolbar } from './results-toolbar';
import { SearchHeader } from './search-header';
import { VetCard } from './vet-card';
import type { FilterProps } from './vet-filters';

export interface SearchViewProps extends FilterProps, OriginProps {
  query: PagedQuery<NearbyVet>;
}

export function VetList({
  query,
  originState,
  onChooseCity,
  onShowMap,
  ...filterProps
}: SearchViewProps & { onShowMap: () => void }): ReactElement {
  const now = useNow();
  const refreshVets = useRefresh(queryKeys.vets);
  return (
    <PagedListScreen
      isTab
      query={query}
      onRefresh={refreshVets}
      header={<SearchHeader originState={originState} onChooseCity={onChooseCity} onShowMap={onShowMap} />}
      listHeader={
        <>
          <NameSearchField {...filterProps} />
          <FilterChips {...filterProps} />
          <LocationBanner originState={originState} onChooseCity={onChooseCity} />
          <ResultsToolbar {...filterProps} />
        </>
      }
      renderItem={(vet) => (
        <View style={query.isPlaceholderData && styles.previousResult}>
          <VetCard vet={vet} now={now} />
        </View>
      )}
      getItemKey={(vet) => vet.id}
      skeleton={<VetCardSkeleton />}
      empty={
        query.isPlaceholderData ? (
          <VetCardSkeleton />
        ) : (
          <NoVetsState {...filterProps} onChooseCity={onChooseCity} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  previousResult: { opacity: 0.5, pointerEvents: 'none' },
});
