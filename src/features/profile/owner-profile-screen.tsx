import { router } from 'expo-router';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactElement } from 'react';

import { OfflineBanner } from '@/core/components';
import { useUpcomingBookings } from '@/core/queries/bookings';
import { usePets } from '@/core/queries/pets';
import { queryKeys } from '@/core/queries/query-keys';
import { useRefresh } from '@/core/queries/use-refresh';
import { useAccount } from '@/core/session';
import { PetListSection } from '@/features/pets/pet-list-section';
import { useDueReminderCount } from '@/features/reminders/use-due-reminder-count';
import { Avatar, IconButton, ListRow, RowGroup, Screen, TabHeader } from '@/ui';

import { AccountRows } from './account-rows';

export function OwnerProfileScreen(): ReactElement {
  const petsQuery = usePets();
  const refreshSections = useRefresh(
    queryKeys.account,
    queryKeys.pets,
    queryKeys.bookings,
    queryKeys.reminders,
  );

  return (
    <Screen
      isTab
      header={<OwnerHeader />}
      banner={<OfflineBanner query={petsQuery} />}
      onRefresh={refreshSections}
    >
      <PetListSection />
      <OwnerRows />
      <AccountRows />
    </Screen>
  );
}

function OwnerHeader(): ReactElement {
  const { name, city } = useAccount();
  return (
    <TabHeader
      title={name}
      subtitle={city}
      leading={<Avatar name={name} size="xl" />}
      actions={
        <IconButton
          icon={PencilSimpleIcon}
          label="Edit your details"
          onPress={() => router.navigate('/profile/edit')}
        />
      }
    />
  );
}

function OwnerRows(): ReactElement {
  const upcomingBookingCount = useUpcomingBookings().data?.length ?? 0;
  const dueReminderCount = useDueReminderCount();
  return (
    <RowGroup>
      <ListRow
        icon={CalendarCheckIcon}
        title="My bookings"
        value={upcomingBookingCount > 0 ? `${upcomingBookingCount} upcoming` : undefined}
        onPress={() => router.navigate('/bookings')}
      />
      <ListRow
        icon={BellIcon}
        title="Reminders"
        value={dueReminderCount > 0 ? `${dueReminderCount} due` : undefined}
        onPress={() => router.navigate('/reminders')}
      />
      <ListRow icon={HeartIcon} title="My vets" onPress={() => router.navigate('/my-vets')} />
    </RowGroup>
  );
}
