import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AddWeightScreen } from '@/features/pets/weights/add-weight-screen';

export default function AddWeightRoute(): ReactElement {
  const { petId } = useLocalSearchParams<{ petId: string }>();
  return <AddWeightScreen petId={petId} />;
}
