import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useErrorToast } from '@/core/components';
import { useAdapters } from '@/core/device/adapters';
import { PositionDot } from '@/core/device/position-dot';
import type { Vet } from '@/core/queries/vets';
import { useNow } from '@/core/time';
import { AppText, Card, Column, IconButton, Row } from '@/ui';

import { formatOpeningStatus } from './opening-status';

const MAP_HEIGHT = 112;

export function ClinicCard({ vet }: { vet: Vet }): ReactElement {
  const { MarkerMap, links } = useAdapters();
  const showErrorToast = useErrorToast();
  const openingStatus = formatOpeningStatus(vet, useNow());
  const { clinicName, clinicPhone } = vet;
  const position = { lat: vet.lat, lng: vet.lng };

  return (
    <Card padding="none" gap="none">
      <MarkerMap
        accessibilityLabel={`Map of ${clinicName}`}
        markers={[{ id: vet.id, position, accessibilityLabel: clinicName, content: <PositionDot /> }]}
        isInteractive={false}
        style={styles.map}
      />
      <Row gap="sm" padding="lg">
        <Column flex={1}>
          <AppText variant="subheading">{clinicName}</AppText>
          <AppText variant="caption" color="textMuted">
            {vet.address}
          </AppText>
          {openingStatus !== null && (
            <AppText variant="captionBold" color="textMuted">
              {openingStatus}
            </AppText>
          )}
        </Column>
        {clinicPhone !== null && (
          <IconButton
            icon={PhoneIcon}
            label="Call"
            onPress={() => links.callPhoneNumber(clinicPhone).catch(showErrorToast)}
          />
        )}
        <IconButton
          icon={NavigationArrowIcon}
          label="Directions"
          onPress={() => links.openDirections(position).catch(showErrorToast)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT },
});
