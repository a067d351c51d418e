import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactElement } from 'react';

import { QueryView } from '@/core/components';
import { type City, useCitySearch } from '@/core/queries/cities';
import { Column, EmptyState, ListRow, ListSkeleton } from '@/ui';

interface CityResultsProps {
  searchText: string;
  onSelect: (city: City) => void;
}

export function CityResults({ searchText, onSelect }: CityResultsProps): ReactElement {
  const query = useCitySearch(searchText);
  return (
    <QueryView query={query} skeleton={<ListSkeleton variant="plain" />} variant="compact">
      {(cities) =>
        cities.length === 0 ? (
          <EmptyState
            artwork="search"
            title="No matching city"
            message="Check the spelling, or try a larger town."
          />
        ) : (
          <Column>
            {cities.map((city) => (
              <ListRow
                key={city.label}
                icon={MapPinIcon}
                title={city.name}
                subtitle={city.area}
                label={city.label}
                hasChevron={false}
                onPress={() => onSelect(city)}
              />
            ))}
          </Column>
        )
      }
    </QueryView>
  );
}
