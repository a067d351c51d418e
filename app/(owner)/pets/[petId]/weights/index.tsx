import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { WeightHistoryScreen } from '@/features/pets/weights/weight-history-screen';

export default function WeightHistoryRoute(): ReactElement {
  const { petId } = useLocalSearchParams<{ petId: string }>();
  return <WeightHistoryScreen petId={petId} />;
}
