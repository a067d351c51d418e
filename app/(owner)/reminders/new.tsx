import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewReminderScreen } from '@/features/reminders/form/new-reminder-screen';

export default function NewReminderRoute(): ReactElement {
  const { petId } = useLocalSearchParams<{ petId?: string }>();
  return <NewReminderScreen petId={petId} />;
}
