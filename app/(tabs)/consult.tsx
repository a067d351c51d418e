import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ConsultScreen } from '@/features/consultations/lists/consult-screen';

export default function ConsultRoute(): ReactElement {
  const { list } = useLocalSearchParams<{ list?: string }>();
  return <ConsultScreen listName={list === 'own' ? 'own' : 'answered'} />;
}
