import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AddPrescriptionScreen } from '@/features/pets/prescriptions/prescription-form-screens';

export default function AddPrescriptionRoute(): ReactElement {
  const { petId } = useLocalSearchParams<{ petId: string }>();
  return <AddPrescriptionScreen petId={petId} />;
}
