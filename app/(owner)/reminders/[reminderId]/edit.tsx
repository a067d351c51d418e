import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditReminderScreen } from '@/features/reminders/form/edit-reminder-screen';

export default function EditReminderRoute(): ReactElement {
  const { reminderId } = useLocalSearchParams<{ reminderId: string }>();
  return <EditReminderScreen reminderId={reminderId} />;
}
