import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AddVaccinationScreen } from '@/features/pets/vaccinations/vaccination-form-screens';

export default function AddVaccinationRoute(): ReactElement {
  const { petId, name } = useLocalSearchParams<{ petId: string; name?: string }>();
  return <AddVaccinationScreen petId={petId} name={name} />;
}
