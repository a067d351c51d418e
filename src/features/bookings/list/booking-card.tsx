import { router } from 'expo-router';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { joinDetails } from '@/core/format';
import type { Booking } from '@/core/queries/bookings';
import { formatRelativeDateTime, formatTimeZoneLabel } from '@/core/time';
import { AppText, Button, ButtonRow, Card, Column, PressableScale, Row, spacing, Stars } from '@/ui';

import { BookingPetAvatar } from '../booking-pet-avatar';
import { BookingStatusBadge } from '../booking-status-badge';
import { formatPetAndReason, getVetName } from '../booking-text';
import { openRebookingForm } from '../open-rebooking-form';

export function BookingCard({ booking, now }: { booking: Booking; now: Date }): ReactElement {
  const { id, startsAt, timeZone, vet, reviewStars } = booking;
  const timeZoneLabel = formatTimeZoneLabel(startsAt, timeZone);
  return (
    <Card>
      <PressableScale label={null} onPress={() => router.navigate(`/bookings/${id}`)} style={styles.link}>
        <BookingPetAvatar booking={booking} size="lg" />
        <Column flex={1} gap="xxs">
          <AppText variant="subheading">{formatRelativeDateTime(startsAt, now, timeZone)}</AppText>
          {timeZoneLabel && <AppText variant="captionBold">{timeZoneLabel}</AppText>}
          <AppText variant="bodySmall" numberOfLines={2}>
            {formatPetAndReason(booking)}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            {joinDetails(getVetName(booking), vet?.clinicName)}
          </AppText>
          <Row gap="sm" isWrapping style={styles.status}>
            <BookingStatusBadge booking={booking} />
            {reviewStars !== null && <Stars value={reviewStars} />}
          </Row>
        </Column>
      </PressableScale>
      {booking.permissions.canReview && (
        <ButtonRow>
          {vet?.isVerified && (
            <Button
              label="Book again"
              variant="outline"
              size="small"
              onPress={() => openRebookingForm(booking, vet.id)}
            />
          )}
          <Button
            label="Rate"
            icon={StarIcon}
            size="small"
            onPress={() => router.navigate(`/bookings/${id}/review`)}
          />
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', gap: spacing.md },
  status: { marginTop: spacing.xs },
});
