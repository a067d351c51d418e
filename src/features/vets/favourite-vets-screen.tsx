import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PagedListScreen } from '@/core/components';
import { type FavouriteVet, useFavouriteVets } from '@/core/queries/vets';
import { formatDate, formatRelativeDateTime, getCalendarDate, useNow } from '@/core/time';
import { AppText, BoldText, Button, Card, Column, Divider, EmptyState, Row, StackHeader } from '@/ui';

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
      <Row gap="sm" align="flex-start">
        <Column flex={1}>
          <VetProfileLink vet={vet} />
        </Column>
        <SaveVetButton vet={vet} />
      </Row>
      <Divider />
      <Row gap="md">
        <Column flex={1} gap="xxs">
          <AppText variant="caption" color="textMuted">
            {nextSlot ? (
              <>
                Next free{' '}
                <BoldText color="text">
                  {formatRelativeDateTime(nextSlot.startsAt, now, vet.timeZone)}
                </BoldText>
              </>
            ) : (
              'No free times in the next 30 days'
            )}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {vet.lastBookingAt
              ? `Last visit ${formatDate(getCalendarDate(vet.lastBookingAt, vet.timeZone))}`
              : 'No visits yet'}
          </AppText>
        </Column>
        <Button
          label={bookLabel}
          accessibilityLabel={`${bookLabel} with ${vet.name}`}
          variant="soft"
          size="small"
          onPress={() => openBookingForm({ vetId: vet.id, petId: vet.lastBookingPetId ?? undefined })}
        />
      </Row>
    </Card>
  );
}
