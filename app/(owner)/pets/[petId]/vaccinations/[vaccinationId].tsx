import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditVaccinationScreen } from '@/features/pets/vaccinations/vaccination-form-screens';

export default function EditVaccinationRoute(): ReactElement {
  const { petId, vaccinationId } = useLocalSearchParams<{ petId: string; vaccinationId: string }>();
  return <EditVaccinationScreen petId={petId} vaccinationId={vaccinationId} />;
}
