import { router } from 'expo-router';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import type { ReactElement } from 'react';

import { ListRow } from '@/ui';

export function openNewReminder(petId?: string): void {
  router.navigate({ pathname: '/reminders/new', params: { petId } });
}

/** The empty state of a section of reminders. */
export function AddReminderRow({ petId }: { petId?: string }): ReactElement {
  return (
    <ListRow
      icon={BellIcon}
      iconTone="neutral"
      title="No reminders set"
      subtitle="Add one for worming or grooming"
      onPress={() => openNewReminder(petId)}
    />
  );
}
