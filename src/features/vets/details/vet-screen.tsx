import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { isUnavailableError } from '@/core/api';
import { OfflineBanner, QueryView } from '@/core/components';
import { queryKeys } from '@/core/queries/query-keys';
import { useRefresh } from '@/core/queries/use-refresh';
import { useVet, type Vet } from '@/core/queries/vets';
import { useAccount } from '@/core/session';
import { useNow } from '@/core/time';
import { VetArticlesSection } from '@/features/articles/vet-articles-section';
import { OpeningHours } from '@/features/availability/opening-hours';
import { ReviewsSection } from '@/features/reviews/reviews-section';
import { AppText, Banner, Button, Screen, Section, StackHeader } from '@/ui';

import { InstantConfirmationLabel } from '../instant-confirmation-label';
import { openBookingForm } from '../open-booking-form';
import { SaveVetButton } from '../save-vet-button';
import { type SearchOrigin, useSearchOrigin } from '../use-search-origin';
import { VetUnavailableState } from '../vet-unavailable-state';
import { ClinicCard } from './clinic-card';
import { formatOpeningStatus } from './opening-status';
import { VetHeading } from './vet-heading';
import { VetSkeleton } from './vet-skeleton';
import { VetStatistics } from './vet-statistics';

export function VetScreen({ vetId }: { vetId: string }): ReactElement {
  const isOwner = useAccount().role === 'owner';
  const { origin } = useSearchOrigin();
  const query = useVet(vetId, origin?.position);
  const refreshScreen = useRefresh(queryKeys.vets, queryKeys.reviews, queryKeys.articles);
  const vet = isUnavailableError(query.error) ? undefined : query.data;

  return (
    <Screen
      header={
        <StackHeader
          fallbackHref={isOwner ? '/vets' : '/schedule'}
          actions={vet && <HeaderAction vet={vet} />}
        />
      }
      banner={<OfflineBanner query={query} />}
      footer={isOwner && vet?.isVerified && <BookFooter vet={vet} />}
      onRefresh={refreshScreen}
    >
      <QueryView query={query} skeleton={<VetSkeleton />} unavailableState={<VetUnavailableState />}>
        {(loadedVet) => <VetSections vet={loadedVet} origin={origin} />}
      </QueryView>
    </Screen>
  );
}

function VetSections({ vet, origin }: { vet: Vet; origin: SearchOrigin | null }): ReactElement {
  const now = useNow();
  return (
    <>
      <VetHeading vet={vet} />
      {vet.isVerified ? (
        <VetStatistics vet={vet} origin={origin} />
      ) : (
        <Banner tone="warning" message="This profile takes no new bookings until we have verified it." />
      )}
      <AppText>{vet.bio}</AppText>
      <ClinicCard vet={vet} openingStatus={formatOpeningStatus(vet, now)} />
      <ReviewsSection vetId={vet.id} />
      <VetArticlesSection vetId={vet.id} />
      {vet.openingHours.length > 0 && (
        <Section title="Opening hours">
          <OpeningHours rules={vet.openingHours} timeZone={vet.timeZone} />
        </Section>
      )}
    </>
  );
}

function HeaderAction({ vet }: { vet: Vet }): ReactElement | null {
  const account = useAccount();
  if (account.role === 'owner') return <SaveVetButton vet={vet} />;
  if (account.id !== vet.id) return null;
  return (
    <Button label="Edit" variant="soft" size="small" onPress={() => router.navigate('/vet-profile/edit')} />
  );
}

function BookFooter({ vet }: { vet: Vet }): ReactElement {
  return (
    <>
      {vet.isAutoAcceptEnabled && <InstantConfirmationLabel isCentered />}
      <Button label="Book" onPress={() => openBookingForm({ vetId: vet.id })} />
    </>
  );
}
