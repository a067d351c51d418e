import type { ReactElement } from 'react';

import { formatDistance, joinDetails } from '@/core/format';
import type { FavouriteVet, NearbyVet } from '@/core/queries/vets';
import { formatRelativeDateTime, formatTimeZoneLabel, useNow } from '@/core/time';
import { VetAvatar } from '@/features/photos/vet-avatar';
import { BoldText, ListRow, RowGroup } from '@/ui';

type ListedVet = FavouriteVet | NearbyVet;

interface VetRowsProps {
  vets: ListedVet[];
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
              <NextSlotLabel vet={vet} now={now} />
            </>
          }
          onPress={() => onSelect(vet.id)}
        />
      ))}
    </RowGroup>
  );
}

function NextSlotLabel({ vet: { nextSlots, timeZone }, now }: { vet: ListedVet; now: Date }): ReactElement {
  const startsAt = nextSlots.at(0)?.startsAt;
  if (startsAt === undefined) return <>No free times in the next 30 days</>;

  const dateTime = formatRelativeDateTime(startsAt, now, timeZone);
  return (
    <>
      Next free:{' '}
      <BoldText color="primary">{joinDetails(dateTime, formatTimeZoneLabel(startsAt, timeZone))}</BoldText>
    </>
  );
}
