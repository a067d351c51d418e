import { router } from 'expo-router';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Booking, BookingVet } from '@/core/queries/bookings';
import { formatRelativeDateTime } from '@/core/time';
import { VetAvatar } from '@/features/photos/vet-avatar';
import { useClinicLinks } from '@/features/vets/use-clinic-links';
import { AppText, Column, Divider, FocusCard, IconButton, PressableScale, Row, spacing } from '@/ui';

import { BookingHeading } from '../booking-heading';
import { BookingStatusBadge } from '../booking-status-badge';

export function NextBookingCard({ booking, now }: { booking: Booking; now: Date }): ReactElement {
  const openBooking = (): void => router.navigate(`/bookings/${booking.id}`);
  return (
    <FocusCard>
      <PressableScale label={null} onPress={openBooking}>
        <BookingHeading
          booking={booking}
          title={formatRelativeDateTime(booking.startsAt, now, booking.timeZone)}
          badge={<BookingStatusBadge booking={booking} isCompact />}
          reasonLineCount={2}
        />
      </PressableScale>
      <Divider color="onPrimarySurface" />
      {booking.vet && <ClinicRow vet={booking.vet} onPress={openBooking} />}
    </FocusCard>
  );
}

function ClinicRow({ vet, onPress }: { vet: BookingVet; onPress: () => void }): ReactElement {
  const { openDirections } = useClinicLinks(vet);
  return (
    <Row gap="md">
      <PressableScale label={null} onPress={onPress} style={styles.vet}>
        <VetAvatar vet={vet} />
        <Column flex={1}>
          <AppText variant="subheading" color="onPrimary" numberOfLines={2}>
            {vet.name}
          </AppText>
          <AppText variant="caption" color="onPrimaryMuted" numberOfLines={1}>
            {vet.clinicName}
          </AppText>
        </Column>
      </PressableScale>
      <IconButton
        icon={NavigationArrowIcon}
        label="Directions"
        variant="onPrimary"
        onPress={openDirections}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  vet: { flex: 1, flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: spacing.md },
});
