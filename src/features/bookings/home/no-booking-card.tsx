import { router } from 'expo-router';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactElement } from 'react';

import { AppText, Artwork, Button, Column, FocusCard, Row, useHasLargeText } from '@/ui';

const ARTWORK_WIDTH = 120;

export function NoBookingCard(): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <FocusCard gap="lg">
      <Row gap="xs">
        <Column flex={1} gap="xs">
          <AppText variant="headingLarge" color="onPrimary">
            No visit booked
          </AppText>
          <AppText variant="bodySmall" color="onPrimaryMuted">
            Pick a time with a vet nearby. Booking is free.
          </AppText>
        </Column>
        {!hasLargeText && <Artwork name="bookings" width={ARTWORK_WIDTH} />}
      </Row>
      <Button
        label="Find a vet"
        icon={MapPinIcon}
        variant="soft"
        size="small"
        onPress={() => router.navigate('/vets')}
      />
    </FocusCard>
  );
}
