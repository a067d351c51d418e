import { type ReactElement, useState } from 'react';

import type { Position } from '@/core/device/types/location';
import { queryKeys } from '@/core/queries/query-keys';
import { useRefetchOnFocus } from '@/core/queries/use-refetch-on-focus';
import { useNearbyVets } from '@/core/queries/vets';
import { useDebouncedValue } from '@/core/time';
import { EmptyState, Screen, useSheetState } from '@/ui';

import { useSearchOrigin } from '../use-search-origin';
import { VetCardSkeleton } from '../vet-card-skeleton';
import { FilterChips, NameSearchField } from './filter-controls';
import type { OriginProps } from './location-banner';
import { OriginSheet } from './origin-sheet';
import { SearchHeader } from './search-header';
import { DEFAULT_FILTERS, type FilterProps } from './vet-filters';
import { VetList } from './vet-list';
import { VetMap } from './vet-map';

export function VetSearchScreen(): ReactElement {
  const originState = useSearchOrigin();
  const originSheet = useSheetState();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const searchProps = { originState, onChooseCity: originSheet.open, filters, onFiltersChange: setFilters };

  return (
    <>
      {originState.origin ? (
        <SearchResults {...searchProps} position={originState.origin.position} />
      ) : (
        <SearchWithoutOrigin {...searchProps} />
      )}
      <OriginSheet {...originSheet.props} originState={originState} />
    </>
  );
}

function SearchResults({
  position,
  ...searchProps
}: OriginProps & FilterProps & { position: Position }): ReactElement {
  const { filters } = searchProps;
  const [isMapShown, setIsMapShown] = useState(false);
  const name = useDebouncedValue(filters.name?.trim() || undefined);
  const query = useNearbyVets(position, { ...filters, name });
  useRefetchOnFocus(queryKeys.vets);

  if (isMapShown) return <VetMap {...searchProps} query={query} onShowList={() => setIsMapShown(false)} />;
  return <VetList {...searchProps} query={query} onShowMap={() => setIsMapShown(true)} />;
}

function SearchWithoutOrigin({
  originState,
  onChooseCity,
  ...filterProps
}: OriginProps & FilterProps): ReactElement {
  return (
    <Screen isTab header={<SearchHeader originState={originState} onChooseCity={onChooseCity} />}>
      {originState.isLocating ? (
        <>
          <NameSearchField {...filterProps} />
          <FilterChips {...filterProps} />
          <VetCardSkeleton />
        </>
      ) : (
        <EmptyState
          artwork="search"
          title="Where should we look?"
          message="Choose a city, or use your phone's location."
          action={{ label: 'Choose where to search', onPress: onChooseCity }}
        />
      )}
    </Screen>
  );
}
