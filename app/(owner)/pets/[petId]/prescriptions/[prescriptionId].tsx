import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditPrescriptionScreen } from '@/features/pets/prescriptions/prescription-form-screens';

export default function EditPrescriptionRoute(): ReactElement {
  const { petId, prescriptionId } = useLocalSearchParams<{ petId: string; prescriptionId: string }>();
  return <EditPrescriptionScreen petId={petId} prescriptionId={prescriptionId} />;
}
