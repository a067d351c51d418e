import { router } from 'expo-router';
import { IdentificationCardIcon } from 'phosphor-react-native/src/icons/IdentificationCard';
import type { ReactElement } from 'react';

import type { VetProfile } from '@/core/queries/vet-profile';
import { Badge, Card, Row } from '@/ui';

import { VetStatusBadge } from './vet-status-badge';
import { VetSummaryRow } from './vet-summary-row';

export function SubmissionCard({ vet }: { vet: VetProfile }): ReactElement {
  return (
    <Card onPress={() => router.navigate(`/moderation/vets/${vet.id}`)}>
      <VetSummaryRow vet={vet} />
      <Row gap="sm" isWrapping>
        <VetStatusBadge vet={vet} />
        <Badge tone="neutral" icon={IdentificationCardIcon} label={vet.licenceNo} />
      </Row>
    </Card>
  );
}
