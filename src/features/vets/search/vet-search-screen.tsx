import { type ReactElement, useState } from 'react';

import { queryKeys } from '@/core/queries/query-keys';
import { useRefetchOnFocus } from '@/core/queries/use-refetch-on-focus';
import { useNearbyVets } from '@/core/queries/vets';
import { useDebouncedValue } from '@/core/time';
import { Screen, useSheetState } from '@/ui';

import { useSearchOrigin } from '../use-search-origin';
import { NoOriginState } from './no-origin-state';
import { OriginSheet } from './origin-sheet';
import { SearchHeader } from './search-header';
import { DEFAULT_FILTERS } from './vet-filters';
import { VetList } from './vet-list';
import { VetMap } from './vet-map';

export function VetSearchScreen(): ReactElement {
  const originState = useSearchOrigin();
  const originSheet = useSheetState();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [isMapShown, setIsMapShown] = useState(false);
  const name = useDebouncedValue(filters.name?.trim() || undefined);
  const query = useNearbyVets(originState.origin?.position, { ...filters, name });
  useRefetchOnFocus(queryKeys.vets);

  const originProps = { originState, onChooseCity: originSheet.open };
  const viewProps = { ...originProps, query, filters, onFiltersChange: setFilters };

  function renderView(): ReactElement {
    if (originState.origin === null && !originState.isLocating) {
      return (
        <Screen isTab header={<SearchHeader {...originProps} />}>
          <NoOriginState onChooseCity={originSheet.open} />
        </Screen>
      );
    }
    if (isMapShown) return <VetMap {...viewProps} onShowList={() => setIsMapShown(false)} />;
    return <VetList {...viewProps} onShowMap={() => setIsMapShown(true)} />;
  }

  return (
    <>
      {renderView()}
      <OriginSheet {...originSheet.props} originState={originState} />
    </>
  );
}
