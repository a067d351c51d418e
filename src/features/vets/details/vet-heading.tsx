import type { ReactElement } from 'react';

import { specialtyLabels } from '@/core/format';
import type { Vet } from '@/core/queries/vets';
import { VetAvatar } from '@/features/photos/vet-avatar';
import { AppText, Column, Row, VerifiedMark } from '@/ui';

export function VetHeading({ vet }: { vet: Vet }): ReactElement {
  return (
    <Row gap="lg">
      <VetAvatar vet={vet} size="xxl" />
      <Column flex={1}>
        <Row gap="xs">
          <AppText variant="headingLarge" role="heading">
            {vet.name}
          </AppText>
          {vet.isVerified && <VerifiedMark />}
        </Row>
        <AppText color="textMuted">{specialtyLabels[vet.specialty]}</AppText>
        {vet.feeNote !== null && (
          <AppText variant="caption" color="textMuted">
            {vet.feeNote}
          </AppText>
        )}
      </Column>
    </Row>
  );
}
