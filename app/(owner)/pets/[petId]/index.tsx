import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PetScreen } from '@/features/pet-detail/pet-screen';

export default function PetRoute(): ReactElement {
  const { petId } = useLocalSearchParams<{ petId: string }>();
  return <PetScreen petId={petId} />;
}
