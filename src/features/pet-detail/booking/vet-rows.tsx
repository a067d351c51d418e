import type { ReactElement } from 'react';

import { formatDistance, joinDetails } from '@/core/format';
import type { FavouriteVet, NearbyVet } from '@/core/queries/vets';
import { useNow } from '@/core/time';
import { VetAvatar } from '@/features/photos/vet-avatar';
import { formatNextSlot } from '@/features/vets/next-slot-text';
import { BoldText, ListRow, RowGroup } from '@/ui';

interface VetRowsProps {
  vets: (FavouriteVet | NearbyVet)[];
  onSelect: (vetId: string) => void;
}

export function VetRows({ vets, onSelect }: VetRowsProps): ReactElement {
  const now = useNow();
  return (
    <RowGroup>
      {vets.map((vet) => (
        <ListRow
          key={vet.id}
          leading={<VetAvatar vet={vet} />}
          title={vet.name}
          subtitle={
            <>
              {joinDetails(vet.clinicName, 'distanceKm' in vet && formatDistance(vet.distanceKm))}
              {'\n'}
              Next free: <BoldText color="primary">{formatNextSlot(vet, now)}</BoldText>
            </>
          }
          onPress={() => onSelect(vet.id)}
        />
      ))}
    </RowGroup>
  );
}
