import { router } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { IdentificationCardIcon } from 'phosphor-react-native/src/icons/IdentificationCard';
import type { ReactElement } from 'react';

import { joinDetails, specialtyLabels } from '@/core/format';
import type { VetProfile } from '@/core/queries/vet-profile';
import { VetAvatar } from '@/features/photos/vet-avatar';
import { AppIcon, AppText, Badge, Card, Column, Row } from '@/ui';

import { VetStatusBadge } from './vet-status-badge';

export function SubmissionCard({ vet }: { vet: VetProfile }): ReactElement {
  return (
    <Card onPress={() => router.navigate(`/moderation/vets/${vet.id}`)}>
      <Row gap="md">
        <VetAvatar vet={vet} />
        <Column flex={1}>
          <AppText variant="subheading">{vet.name}</AppText>
          <AppText variant="caption" color="textMuted">
            {joinDetails(specialtyLabels[vet.specialty], vet.clinicName)}
          </AppText>
        </Column>
        <AppIcon icon={CaretRightIcon} size="sm" color="iconMuted" />
      </Row>
      <Row gap="sm" isWrapping>
        <VetStatusBadge vet={vet} />
        <Badge tone="neutral" icon={IdentificationCardIcon} label={vet.licenceNo} />
      </Row>
    </Card>
  );
}
