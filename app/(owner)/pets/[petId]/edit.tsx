import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditPetScreen } from '@/features/pets/details/edit-pet-screen';

export default function EditPetRoute(): ReactElement {
  const { petId } = useLocalSearchParams<{ petId: string }>();
  return <EditPetScreen petId={petId} />;
}
