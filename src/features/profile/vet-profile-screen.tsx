import { router } from 'expo-router';
import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactElement } from 'react';

import { OfflineBanner } from '@/core/components';
import { useAccountQuery } from '@/core/queries/account';
import { queryKeys } from '@/core/queries/query-keys';
import { useRefresh } from '@/core/queries/use-refresh';
import { useVetProfile } from '@/core/queries/vet-profile';
import { useAccount } from '@/core/session';
import { useMarkSubjectRead } from '@/features/notifications/use-mark-subject-read';
import { VetAvatar } from '@/features/photos/vet-avatar';
import { ReviewsSection } from '@/features/reviews/reviews-section';
import { AutoAcceptRow } from '@/features/vet-account/auto-accept-row';
import { VetStatusCard } from '@/features/vet-account/vet-status-card';
import { IconButton, ListRow, RowGroup, Screen, Section, TabHeader } from '@/ui';

import { AccountRows } from './account-rows';

export function VetProfileScreen(): ReactElement {
  const { id, vetStatus } = useAccount();
  const accountQuery = useAccountQuery();
  const reviewCount = useVetProfile().data?.ratingCount ?? 0;
  const refreshSections = useRefresh(queryKeys.account, queryKeys.vetProfile, queryKeys.reviews);
  useMarkSubjectRead(id);

  return (
    <Screen
      isTab
      header={<VetHeader />}
      banner={<OfflineBanner query={accountQuery} />}
      onRefresh={refreshSections}
    >
      <VetStatusCard />
      <PracticeSection />
      {(vetStatus === 'verified' || reviewCount > 0) && <ReviewsSection vetId={id} />}
      <AccountRows />
    </Screen>
  );
}

function VetHeader(): ReactElement {
  const { name } = useAccount();
  const { data: profile } = useVetProfile();
  return (
    <TabHeader
      title={name}
      subtitle={profile?.clinicName}
      leading={<VetAvatar vet={{ name, photoPath: profile?.photoPath ?? null }} size="xl" />}
      actions={
        <IconButton
          icon={PencilSimpleIcon}
          label="Edit your profile"
          onPress={() => router.navigate('/vet-profile/edit')}
        />
      }
    />
  );
}

function PracticeSection(): ReactElement {
  const { id } = useAccount();
  return (
    <Section title="My practice">
      <RowGroup>
        <ListRow
          icon={EyeIcon}
          title="Public profile"
          subtitle="See what owners see"
          onPress={() => router.navigate(`/vets/${id}`)}
        />
        <ListRow
          icon={ClockIcon}
          title="Weekly hours"
          subtitle="When owners can book you"
          onPress={() => router.navigate('/hours')}
        />
        <ListRow
          icon={CalendarXIcon}
          title="Time off"
          subtitle="Holidays and breaks"
          onPress={() => router.navigate('/time-off')}
        />
        <AutoAcceptRow />
      </RowGroup>
    </Section>
  );
}
