import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';

import { OfflineBanner, QueryView } from '@/core/components';
import { useUpcomingBookings } from '@/core/queries/bookings';
import { useAccount } from '@/core/session';
import { useNow } from '@/core/time';
import { Button, ListSkeleton, RowGroup, Screen, Section, StackHeader } from '@/ui';

import { ExportRow } from '../export-row';
import { BlockingBookingsSection } from './blocking-bookings-section';
import { DeleteAccountButton } from './delete-account-button';
import { DELETION_EFFECTS_BY_ROLE } from './deletion-effects';
import { EffectsSection } from './effects-section';

export function DeleteAccountScreen(): ReactElement {
  const { role } = useAccount();
  const now = useNow();
  const query = useUpcomingBookings();
  const futureAcceptedBookings = (query.data ?? []).filter(
    ({ status, startsAt }) => status === 'accepted' && new Date(startsAt) > now,
  );
  const isBlocked = role === 'vet' && futureAcceptedBookings.length > 0;
  const { deletedItems, retainedItems } = DELETION_EFFECTS_BY_ROLE[role];

  return (
    <Screen
      header={<StackHeader title="Delete account" fallbackHref="/settings" />}
      banner={<OfflineBanner query={query} />}
      footer={<DeleteAccountButton isBlocked={isBlocked} />}
      onRefresh={query.refetch}
    >
      {role === 'vet' && (
        <QueryView query={query} skeleton={<ListSkeleton />} variant="compact">
          {() => isBlocked && <BlockingBookingsSection bookings={futureAcceptedBookings} now={now} />}
        </QueryView>
      )}
      {query.hasNextPage && (
        <Button
          label="Show later visits"
          variant="soft"
          size="small"
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
      <EffectsSection title="What goes" items={deletedItems} icon={XIcon} iconColor="danger" />
      <EffectsSection title="What stays" items={retainedItems} icon={CheckIcon} iconColor="primary" />
      <Section title="Keep a copy">
        <RowGroup>
          <ExportRow />
        </RowGroup>
      </Section>
    </Screen>
  );
}
