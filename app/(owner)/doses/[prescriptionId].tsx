import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DoseLogScreen } from '@/features/reminders/doses/dose-log-screen';

export default function DoseLogRoute(): ReactElement {
  const { prescriptionId } = useLocalSearchParams<{ prescriptionId: string }>();
  return <DoseLogScreen prescriptionId={prescriptionId} />;
}
