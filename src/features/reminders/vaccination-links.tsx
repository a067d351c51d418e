import { router } from 'expo-router';
import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { SyringeIcon } from 'phosphor-react-native/src/icons/Syringe';
import type { ReactElement } from 'react';

import { usePetRecord } from '@/core/queries/pets';
import { ListRow, RowGroup } from '@/ui';

interface VaccinationLinksProps {
  petId: string;
  vaccinationId: string;
}

export function VaccinationLinks({ petId, vaccinationId }: VaccinationLinksProps): ReactElement {
  const vaccination = usePetRecord(petId).data?.vaccinations.find(({ id }) => id === vaccinationId);

  function openVaccinationForm(): void {
    router.navigate({ pathname: `/pets/${petId}/vaccinations/new`, params: { name: vaccination?.name } });
  }

  return (
    <RowGroup>
      <ListRow
        icon={CalendarPlusIcon}
        title="Book the vaccination"
        subtitle="Choose a vet and a time"
        onPress={() => router.navigate(`/pets/${petId}/book/${vaccinationId}`)}
      />
      <ListRow
        icon={SyringeIcon}
        title="Already given?"
        subtitle="Add it to the health record"
        onPress={openVaccinationForm}
      />
    </RowGroup>
  );
}
