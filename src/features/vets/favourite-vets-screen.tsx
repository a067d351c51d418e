import type { ReactElement } from 'react';

import { PagedListScreen } from '@/core/components';
import { useFavouriteVets } from '@/core/queries/vets';
import { useNow } from '@/core/time';
import { EmptyState, StackHeader } from '@/ui';

import { FavouriteVetCard } from './favourite-vet-card';
import { openVetSearch } from './open-vet-search';
import { VetCardSkeleton } from './vet-card-skeleton';

export function FavouriteVetsScreen(): ReactElement {
  const query = useFavouriteVets();
  const now = useNow();
  return (
    <PagedListScreen
      query={query}
      header={<StackHeader title="My vets" fallbackHref="/vets" />}
      renderItem={(vet) => <FavouriteVetCard vet={vet} now={now} />}
      getItemKey={(vet) => vet.id}
      skeleton={<VetCardSkeleton />}
      empty={
        <EmptyState
          artwork="search"
          title="No vets yet"
          message="Vets you save or visit appear here, ready to book again."
          action={{ label: 'Find a vet', onPress: openVetSearch }}
        />
      }
    />
  );
}
