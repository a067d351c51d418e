import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAdapters } from '@/core/device/adapters';
import { PositionDot } from '@/core/device/position-dot';
import type { Vet } from '@/core/queries/vets';
import { AppText, Card, Column, IconButton, Row } from '@/ui';

import { useClinicLinks } from '../use-clinic-links';

const MAP_HEIGHT = 112;

interface ClinicCardProps {
  vet: Pick<Vet, 'id' | 'clinicName' | 'clinicPhone' | 'address' | 'lat' | 'lng'>;
  openingStatus?: string | null;
}

export function ClinicCard({ vet, openingStatus = null }: ClinicCardProps): ReactElement {
  const { MarkerMap } = useAdapters();
  const { callClinic, openDirections } = useClinicLinks(vet);
  const { clinicName } = vet;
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
        {callClinic && <IconButton icon={PhoneIcon} label="Call" onPress={callClinic} />}
        <IconButton icon={NavigationArrowIcon} label="Directions" onPress={openDirections} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT },
});
