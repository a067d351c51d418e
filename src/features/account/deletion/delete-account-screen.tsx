import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';

import { OfflineBanner } from '@/core/components';
import { useUpcomingBookings } from '@/core/queries/bookings';
import { useAccount } from '@/core/session';
import { useNow } from '@/core/time';
import { RowGroup, Screen, Section, StackHeader } from '@/ui';

import { ExportRow } from '../export-row';
import { BlockingBookingsSection, isBlockingBooking } from './blocking-bookings-section';
import { DeleteAccountButton } from './delete-account-button';
import { DELETION_EFFECTS_BY_ROLE } from './deletion-effects';
import { EffectsSection } from './effects-section';

export function DeleteAccountScreen(): ReactElement {
  const { role } = useAccount();
  const now = useNow();
  const query = useUpcomingBookings();
  const isBlocked = role === 'vet' && (query.data ?? []).some((booking) => isBlockingBooking(booking, now));
  const { deletedItems, retainedItems } = DELETION_EFFECTS_BY_ROLE[role];

  return (
    <Screen
      header={<StackHeader title="Delete account" fallbackHref="/settings" />}
      banner={<OfflineBanner query={query} />}
      footer={<DeleteAccountButton isBlocked={isBlocked} />}
      onRefresh={query.refetch}
    >
      {role === 'vet' && <BlockingBookingsSection now={now} />}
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
