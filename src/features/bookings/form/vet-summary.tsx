import type { ReactElement } from 'react';

import { joinDetails } from '@/core/format';
import type { Vet } from '@/core/queries/vets';
import { VetAvatar } from '@/features/photos/vet-avatar';
import { InstantConfirmationLabel } from '@/features/vets/instant-confirmation-label';
import { AppText, Column, Row } from '@/ui';

import { formatSlotDuration } from '../booking-text';
import type { SlotSelection } from './use-slot-selection';

export function VetSummary({ vet, selection }: { vet: Vet; selection: SlotSelection }): ReactElement {
  const daySlots = selection.day.slots;
  const slot = daySlots.find(({ startsAt }) => startsAt === selection.startsAt) ?? daySlots[0];
  return (
    <Row gap="md">
      <VetAvatar vet={vet} size="lg" />
      <Column flex={1}>
        <AppText variant="subheading" numberOfLines={2}>
          {vet.name}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {joinDetails(vet.clinicName, slot && formatSlotDuration(slot))}
        </AppText>
        {vet.feeNote !== null && (
          <AppText variant="caption" color="textMuted">
            {vet.feeNote}
          </AppText>
        )}
        {vet.isAutoAcceptEnabled && <InstantConfirmationLabel />}
      </Column>
    </Row>
  );
}
