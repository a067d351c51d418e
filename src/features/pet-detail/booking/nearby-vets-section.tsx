import type { ReactElement } from 'react';

import { LoadMoreButton, QueryView } from '@/core/components';
import { type NearbyVet, useNearbyVets } from '@/core/queries/vets';
import { NoOriginState } from '@/features/vets/search/no-origin-state';
import { OriginSheet } from '@/features/vets/search/origin-sheet';
import { useSearchOrigin } from '@/features/vets/use-search-origin';
import { EmptyState, ListSkeleton, Section, useSheetState } from '@/ui';

import { VetRows } from './vet-rows';

const SEARCH_RADIUS_KM = 50;

interface NearbyVetsSectionProps {
  /** The vets that the screen already lists. */
  excludedVetIds: string[];
  onSelect: (vetId: string) => void;
}

export function NearbyVetsSection({ excludedVetIds, onSelect }: NearbyVetsSectionProps): ReactElement {
  const originState = useSearchOrigin();
  const originSheet = useSheetState();
  const { origin, isLocating } = originState;
  const query = useNearbyVets(origin?.position, { radius: SEARCH_RADIUS_KM });

  function renderVets(nearbyVets: NearbyVet[]): ReactElement | null {
    if (query.isPlaceholderData) return <ListSkeleton />;
    const vets = nearbyVets.filter(({ id }) => !excludedVetIds.includes(id));
    if (vets.length > 0) return <VetRows vets={vets} onSelect={onSelect} />;
    if (query.hasNextPage) return null;
    return (
      <EmptyState
        variant="compact"
        artwork="search"
        title={`${nearbyVets.length > 0 ? 'No other vets' : 'No vets'} within ${SEARCH_RADIUS_KM} km`}
        message="Try another town or city."
      />
    );
  }

  return (
    <Section
      title={`Near ${origin?.cityLabel ?? 'you'}`}
      action={{ label: 'Change', accessibilityLabel: 'Change the search area', onPress: originSheet.open }}
    >
      {origin === null && !isLocating ? (
        <NoOriginState variant="compact" onChooseCity={originSheet.open} />
      ) : (
        <QueryView query={query} variant="compact" skeleton={<ListSkeleton />}>
          {renderVets}
        </QueryView>
      )}
      <LoadMoreButton query={query} label="Show more vets" />
      <OriginSheet {...originSheet.props} originState={originState} />
    </Section>
  );
}
