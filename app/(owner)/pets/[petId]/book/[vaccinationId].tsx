import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BookVaccinationScreen } from '@/features/pet-detail/booking/book-vaccination-screen';

export default function BookVaccinationRoute(): ReactElement {
  const { petId, vaccinationId } = useLocalSearchParams<{ petId: string; vaccinationId: string }>();
  return <BookVaccinationScreen petId={petId} vaccinationId={vaccinationId} />;
}
