import type { ReactElement } from 'react';

import { specialtyLabels } from '@/core/format';
import type { VetSubmission } from '@/core/queries/vet-submissions';
import { formatTimeZoneName } from '@/core/time';
import { AttributeList } from '@/features/pets/attribute-list';
import { VetAvatar } from '@/features/photos/vet-avatar';
import { ClinicCard } from '@/features/vets/details/clinic-card';
import { AppText, Banner, Column, Row, Section } from '@/ui';

import { LicencePhoto } from './licence-photo';
import { VetStatusBadge } from './vet-status-badge';

export function SubmissionDetails({ vet }: { vet: VetSubmission }): ReactElement {
  return (
    <>
      <Row gap="lg">
        <VetAvatar vet={vet} size="lg" />
        <Column flex={1} gap="sm" align="flex-start">
          <AppText variant="headingLarge" role="heading">
            {vet.name}
          </AppText>
          <VetStatusBadge vet={vet} />
        </Column>
      </Row>
      <RejectionBanner vet={vet} />
      <Section title="Licence">
        <LicencePhoto path={vet.licencePhotoPath} />
        <AttributeList
          attributes={[
            { label: 'Licence number', value: vet.licenceNo },
            { label: 'Specialty', value: specialtyLabels[vet.specialty] },
          ]}
        />
      </Section>
      <Section title="Clinic">
        <ClinicCard vet={vet} />
        <AttributeList
          attributes={[
            { label: 'Phone', value: vet.clinicPhone },
            { label: 'Time zone', value: formatTimeZoneName(vet.timeZone) },
            { label: 'Fees', value: vet.feeNote },
          ]}
        />
      </Section>
      <Section title="Bio">
        <AppText>{vet.bio}</AppText>
      </Section>
    </>
  );
}

function RejectionBanner({
  vet: { status, lastRejectionReason },
}: {
  vet: VetSubmission;
}): ReactElement | null {
  if (status === 'verified' || lastRejectionReason === null) return null;
  return status === 'pending' ? (
    <Banner tone="warning" lead="Rejected before:" message={lastRejectionReason} />
  ) : (
    <Banner tone="danger" lead="Reason:" message={lastRejectionReason} />
  );
}
