import type { ReactElement } from 'react';

import type { FavouriteVet } from '@/core/queries/vets';
import { formatDate, getCalendarDate } from '@/core/time';
import { AppText, Button, Card, Column, Divider, Row } from '@/ui';

import { formatNextSlot } from './next-slot-text';
import { openBookingForm } from './open-booking-form';
import { SaveVetButton } from './save-vet-button';
import { VetProfileLink } from './vet-profile-link';

interface FavouriteVetCardProps {
  vet: FavouriteVet;
  now: Date;
}

export function FavouriteVetCard({ vet, now }: FavouriteVetCardProps): ReactElement {
  const bookLabel = vet.lastBookingAt ? 'Book again' : 'Book';
  return (
    <Card>
      <VetProfileLink vet={vet} />
      <Divider />
      <Column gap="xs">
        <DetailRow label="Next free" value={formatNextSlot(vet, now)} />
        {vet.lastBookingAt !== null && (
          <DetailRow
            label="Last visit"
            value={formatDate(getCalendarDate(vet.lastBookingAt, vet.timeZone))}
          />
        )}
      </Column>
      <Row gap="sm">
        <Column flex={1}>
          <Button
            label={bookLabel}
            accessibilityLabel={`${bookLabel} with ${vet.name}`}
            variant="soft"
            size="small"
            onPress={() => openBookingForm({ vetId: vet.id, petId: vet.lastBookingPetId ?? undefined })}
          />
        </Column>
        <SaveVetButton vet={vet} />
      </Row>
    </Card>
  );
}

function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row accessible gap="md" justify="space-between">
      <AppText variant="bodySmall" color="textMuted">
        {label}
      </AppText>
      <AppText variant="option" align="right">
        {value}
      </AppText>
    </Row>
  );
}
