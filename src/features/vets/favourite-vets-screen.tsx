import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PagedListScreen } from '@/core/components';
import { joinDetails } from '@/core/format';
import { type FavouriteVet, useFavouriteVets } from '@/core/queries/vets';
import {
  formatDate,
  formatRelativeDateTime,
  formatTimeZoneLabel,
  getCalendarDate,
  useNow,
} from '@/core/time';
import { AppText, Button, Card, Column, Divider, EmptyState, Row, StackHeader } from '@/ui';

import { openBookingForm } from './open-booking-form';
import { SaveVetButton } from './save-vet-button';
import { VetCardSkeleton } from './vet-card-skeleton';
import { VetProfileLink } from './vet-profile-link';

export function FavouriteVetsScreen(): ReactElement {
  const query = useFavouriteVets();
  const now = useNow();
  return (
    <PagedListScreen
      query={query}
      header={<StackHeader title="My vets" fallbackHref="/vets" />}
      renderItem={(vet) => <FavouriteVetCard vet={vet} now={now} />}
      getItemKey={(vet) => vet.id}
      skeleton={<VetCardSkeleton />}
      empty={
        <EmptyState
          artwork="search"
          title="No vets yet"
          message="Vets you save or visit appear here, ready to book again."
          action={{ label: 'Find a vet', onPress: () => router.dismissTo('/vets') }}
        />
      }
    />
  );
}

function FavouriteVetCard({ vet, now }: { vet: FavouriteVet; now: Date }): ReactElement {
  const [nextSlot] = vet.nextSlots;
  const bookLabel = vet.lastBookingAt ? 'Book again' : 'Book';
  return (
    <Card>
      <VetProfileLink vet={vet} />
      <Divider />
      <Column gap="xs">
        <DetailRow
          label={joinDetails('Next free', nextSlot && formatTimeZoneLabel(nextSlot.startsAt, vet.timeZone))}
          value={nextSlot ? formatRelativeDateTime(nextSlot.startsAt, now, vet.timeZone) : 'None in 30 days'}
        />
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
