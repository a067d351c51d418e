import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReminderScreen } from '@/features/reminders/reminder-screen';

export default function ReminderRoute(): ReactElement {
  const { reminderId } = useLocalSearchParams<{ reminderId: string }>();
  return <ReminderScreen reminderId={reminderId} />;
}
