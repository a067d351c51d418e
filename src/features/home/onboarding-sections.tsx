import { router } from 'expo-router';
import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';

import { DueRemindersSection } from '@/features/reminders/due-reminders-section';
import { useDueReminderCount } from '@/features/reminders/use-due-reminder-count';
import { EmptyState, ListRow, RowGroup } from '@/ui';

/** Home for an owner without pets, who can still have reminders. */
export function OnboardingSections(): ReactElement {
  const dueReminderCount = useDueReminderCount();
  return (
    <>
      <EmptyState
        variant="card"
        artwork="pets"
        title="Add your first pet"
        message="Keep vaccinations, prescriptions and reminders together, ready for the vet."
        action={{ label: 'Add pet', icon: PlusIcon, onPress: () => router.navigate('/pets/new') }}
      />
      {dueReminderCount > 0 && <DueRemindersSection />}
      <RowGroup>
        <ListRow
          icon={MapPinIcon}
          title="Find a vet nearby"
          subtitle="Booking is always free"
          onPress={() => router.navigate('/vets')}
        />
        <ListRow
          icon={ChatsCircleIcon}
          title="Ask a vet"
          subtitle="Answers from verified vets"
          onPress={() => router.navigate('/questions/new')}
        />
      </RowGroup>
    </>
  );
}
