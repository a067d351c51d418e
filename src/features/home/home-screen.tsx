import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';

import { OfflineBanner, QueryView } from '@/core/components';
import { type Pet, usePets } from '@/core/queries/pets';
import { queryKeys } from '@/core/queries/query-keys';
import { useRefetchOnFocus } from '@/core/queries/use-refetch-on-focus';
import { useRefresh } from '@/core/queries/use-refresh';
import { LatestArticlesSection } from '@/features/articles/latest-articles-section';
import { NextBookingSection } from '@/features/bookings/home/next-booking-section';
import { RateBookingSection } from '@/features/bookings/home/rate-booking-section';
import { PetChips } from '@/features/photos/pet-chips';
import { DueRemindersSection } from '@/features/reminders/due-reminders-section';
import { TodaysDosesSection } from '@/features/reminders/todays-doses-section';
import { Chip, Screen } from '@/ui';

import { HomeHeader } from './home-header';
import { HomeSkeleton } from './home-skeleton';
import { OnboardingSections } from './onboarding-sections';

export function HomeScreen(): ReactElement {
  const query = usePets();
  const refreshSections = useRefresh(
    queryKeys.pets,
    queryKeys.bookings,
    queryKeys.reminders,
    queryKeys.articles,
    queryKeys.notifications,
  );
  useRefetchOnFocus(queryKeys.articles);

  return (
    <Screen
      isTab
      header={<HomeHeader />}
      banner={<OfflineBanner query={query} />}
      onRefresh={refreshSections}
    >
      <QueryView query={query} skeleton={<HomeSkeleton />}>
        {(pets) => (pets.length === 0 ? <OnboardingSections /> : <OverviewSections pets={pets} />)}
      </QueryView>
    </Screen>
  );
}

function OverviewSections({ pets }: { pets: Pet[] }): ReactElement {
  return (
    <>
      <PetChips
        pets={pets}
        onSelect={(petId) => router.navigate(`/pets/${petId}`)}
        trailing={
          pets.length === 1 && (
            <Chip label="Add pet" icon={PlusIcon} onPress={() => router.navigate('/pets/new')} />
          )
        }
      />
      <NextBookingSection />
      <TodaysDosesSection />
      <DueRemindersSection />
      <RateBookingSection />
      <LatestArticlesSection />
    </>
  );
}
