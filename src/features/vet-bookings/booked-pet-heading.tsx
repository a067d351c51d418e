import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { speciesLabels } from '@/core/format';
import type { Booking } from '@/core/queries/bookings';
import type { SharedPetRecord } from '@/core/queries/record-access';
import type { CalendarDate } from '@/core/time';
import { BookingStatusBadge } from '@/features/bookings/booking-status-badge';
import { getPetName } from '@/features/bookings/booking-text';
import { formatPetSummary } from '@/features/pets/pet-summary';
import { PetPhotoAvatar } from '@/features/photos/pet-photo-avatar';
import { AppText, Column, Row, spacing } from '@/ui';

const LONG_NAME_LENGTH = 14;

interface BookedPetHeadingProps {
  booking: Booking;
  /** Undefined while the record is loading or closed. */
  record: SharedPetRecord | undefined;
  today: CalendarDate;
}

export function BookedPetHeading({ booking, record, today }: BookedPetHeadingProps): ReactElement {
  const { pet } = booking;
  const petName = getPetName(booking);
  return (
    <Row gap="lg">
      <PetPhotoAvatar
        species={pet?.species ?? 'other'}
        photoPath={record?.pet.coverPhotoPath ?? null}
        size="xxl"
      />
      <Column flex={1} gap="xxs">
        <Row justify="space-between" isWrapping style={styles.nameRow}>
          <AppText variant={petName.length > LONG_NAME_LENGTH ? 'heading' : 'titleSmall'} role="heading">
            {petName}
          </AppText>
          <View>
            <BookingStatusBadge booking={booking} />
          </View>
        </Row>
        {pet && (
          <AppText color="textMuted">
            {record ? formatPetSummary(record.pet, today) : speciesLabels[pet.species]}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  nameRow: { columnGap: spacing.sm, rowGap: spacing.xs },
});
