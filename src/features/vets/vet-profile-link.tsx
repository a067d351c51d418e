import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatDistance, joinDetails, specialtyLabels } from '@/core/format';
import type { FavouriteVet, NearbyVet } from '@/core/queries/vets';
import { VetAvatar } from '@/features/photos/vet-avatar';
import { AppText, Column, PressableScale, RatingLabel, Row, spacing, VerifiedMark } from '@/ui';

import { InstantConfirmationLabel } from './instant-confirmation-label';

/** The top of a vet's card. */
export function VetProfileLink({ vet }: { vet: NearbyVet | FavouriteVet }): ReactElement {
  return (
    <PressableScale label={null} onPress={() => router.navigate(`/vets/${vet.id}`)} style={styles.link}>
      <VetAvatar vet={vet} size="xl" />
      <Column flex={1} gap="xxs">
        <Row gap="xs">
          <AppText variant="subheading" numberOfLines={2}>
            {vet.name}
          </AppText>
          <VerifiedMark />
        </Row>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {joinDetails(specialtyLabels[vet.specialty], vet.clinicName)}
        </AppText>
        <RatingLabel
          average={vet.ratingAvg}
          count={vet.ratingCount}
          suffix={'distanceKm' in vet ? formatDistance(vet.distanceKm) : undefined}
        />
        {vet.isAutoAcceptEnabled && <InstantConfirmationLabel />}
      </Column>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', gap: spacing.md },
});
