import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement } from 'react';

import type { Schemas } from '@/core/api';
import { joinDetails, specialtyLabels } from '@/core/format';
import { VetAvatar } from '@/features/photos/vet-avatar';
import { AppIcon, AppText, Column, Row } from '@/ui';

/** Identifies the vet on a card that opens their licence check. */
export function VetSummaryRow({ vet }: { vet: Omit<Schemas['VetSummary'], 'isVerified'> }): ReactElement {
  return (
    <Row gap="md">
      <VetAvatar vet={vet} />
      <Column flex={1}>
        <AppText variant="subheading" numberOfLines={2}>
          {vet.name}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {joinDetails(specialtyLabels[vet.specialty], vet.clinicName)}
        </AppText>
      </Column>
      <AppIcon icon={CaretRightIcon} size="sm" color="iconMuted" weight="bold" />
    </Row>
  );
}
