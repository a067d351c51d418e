import type { ReactElement } from 'react';

import { QueryView } from '@/core/components';
import type { Position } from '@/core/device/types/location';
import { type NearbyVet, useNearbyVets } from '@/core/queries/vets';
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

export function NearbyVetsSection(props: NearbyVetsSectionProps): ReactElement {
  const originState = useSearchOrigin();
  const originSheet = useSheetState();
  const { origin, isLocating } = originState;

  return (
    <Section
      title={`Near ${origin?.cityLabel ?? 'you'}`}
      action={{ label: 'Change', accessibilityLabel: 'Change the search area', onPress: originSheet.open }}
    >
      {origin && <NearbyVetRows {...props} position={origin.position} />}
      {isLocating && <ListSkeleton />}
      {!origin && !isLocating && (
        <EmptyState
          variant="compact"
          artwork="search"
          title="Where should we look?"
          message="Choose a city, or use your phone's location."
          action={{ label: 'Choose where to search', onPress: originSheet.open }}
        />
      )}
      <OriginSheet {...originSheet.props} originState={originState} />
    </Section>
  );
}

function NearbyVetRows({
  position,
  excludedVetIds,
  onSelect,
}: NearbyVetsSectionProps & { position: Position }): ReactElement {
  const query = useNearbyVets(position, { radius: SEARCH_RADIUS_KM });

  function renderVets(nearbyVets: NearbyVet[]): ReactElement {
    const vets = nearbyVets.filter(({ id }) => !excludedVetIds.includes(id));
    if (vets.length > 0) return <VetRows vets={vets} onSelect={onSelect} />;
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
    <QueryView query={query} variant="compact" skeleton={<ListSkeleton />}>
      {renderVets}
    </QueryView>
  );
}
