import type { ReactElement } from 'react';

import { QueryView } from '@/core/components';
import type { Position } from '@/core/device/types/location';
import { useNearbyVets } from '@/core/queries/vets';
import { OriginSheet } from '@/features/vets/search/origin-sheet';
import { useSearchOrigin } from '@/features/vets/use-search-origin';
import { EmptyState, ListSkeleton, Section, useSheetState } from '@/ui';

import { VetRows } from './vet-rows';

const SEARCH_RADIUS_KM = 50;

export function NearbyVetsSection({ onSelect }: { onSelect: (vetId: string) => void }): ReactElement {
  const originState = useSearchOrigin();
  const originSheet = useSheetState();
  const { origin, isLocating } = originState;

  return (
    <Section
      title={`Near ${origin?.cityLabel ?? 'you'}`}
      action={{ label: 'Change', accessibilityLabel: 'Change the search area', onPress: originSheet.open }}
    >
      {origin && <NearbyVetRows position={origin.position} onSelect={onSelect} />}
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

interface NearbyVetRowsProps {
  position: Position;
  onSelect: (vetId: string) => void;
}

function NearbyVetRows({ position, onSelect }: NearbyVetRowsProps): ReactElement {
  const query = useNearbyVets(position, { radius: SEARCH_RADIUS_KM });
  return (
    <QueryView query={query} variant="compact" skeleton={<ListSkeleton />}>
      {(vets) =>
        vets.length > 0 ? (
          <VetRows vets={vets} onSelect={onSelect} />
        ) : (
          <EmptyState
            variant="compact"
            artwork="search"
            title={`No vets within ${SEARCH_RADIUS_KM} km`}
            message="Try another town or city."
          />
        )
      }
    </QueryView>
  );
}
