import type { ReactElement } from 'react';

import { joinDetails } from '@/core/format';
import type { FavouriteVet } from '@/core/queries/vets';
import { formatDate, formatRelativeDateTime, formatTimeZoneLabel, getCalendarDate } from '@/core/time';
import { AppText, Button, Card, Column, Divider, Row } from '@/ui';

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
        <NextSlotRow vet={vet} now={now} />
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

function NextSlotRow({ vet: { nextSlots, timeZone }, now }: FavouriteVetCardProps): ReactElement {
  if (nextSlots.length === 0) return <DetailRow label="Next free" value="None in 30 days" />;

  // The offline cache can hold slots that have passed since it was written.
  const nextSlot = nextSlots.find(({ startsAt }) => new Date(startsAt) > now);
  if (nextSlot === undefined) return <DetailRow label="Next free" value="Shown when online" />;

  return (
    <DetailRow
      label={joinDetails('Next free', formatTimeZoneLabel(nextSlot.startsAt, timeZone))}
      value={formatRelativeDateTime(nextSlot.startsAt, now, timeZone)}
    />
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
