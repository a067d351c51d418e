import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { VetScreen } from '@/features/vets/details/vet-screen';

export default function VetRoute(): ReactElement {
  const { vetId } = useLocalSearchParams<{ vetId: string }>();
  return <VetScreen vetId={vetId} />;
}
