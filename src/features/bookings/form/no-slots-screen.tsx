import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactElement } from 'react';

import type { Vet } from '@/core/queries/vets';
import { openVetSearch } from '@/features/vets/open-vet-search';
import { useClinicLinks } from '@/features/vets/use-clinic-links';
import { Button, EmptyState, Screen } from '@/ui';

export function NoSlotsScreen({ header, vet }: { header: ReactElement; vet: Vet }): ReactElement {
  const { callClinic } = useClinicLinks(vet);
  return (
    <Screen header={header}>
      <EmptyState
        artwork="bookings"
        title="No free times"
        message={`${vet.name} has nothing free in the next 30 days.`}
        action={{ label: 'Find another vet', onPress: openVetSearch }}
      >
        {callClinic && (
          <Button label="Call the clinic" icon={PhoneIcon} variant="text" size="small" onPress={callClinic} />
        )}
      </EmptyState>
    </Screen>
  );
}
