import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadMoreButton, OfflineBanner, QueryView } from '@/core/components';
import { useAdapters } from '@/core/device/adapters';
import { formatDistance } from '@/core/format';
import type { NearbyVet } from '@/core/queries/vets';
import { useNow } from '@/core/time';
import { Button, Card, colors, Column, Row, sizes, useIsShortWindow, useScreenInsets } from '@/ui';

import { VetCardSkeleton } from '../vet-card-skeleton';
import { VetProfileLink } from '../vet-profile-link';
import { FilterChips, NameSearchField } from './filter-controls';
import { NoVetsState } from './no-vets-state';
import { findNextOverlappingVet } from './overlapping-vets';
import { RatingMarker } from './rating-marker';
import { VetCard } from './vet-card';
import type { SearchViewProps } from './vet-list';

// Typical heights. Measured ones would move the map each time a card of another height is selected.
const FILTERS_HEIGHT = 80;
const CARD_HEIGHT = 150;
const COMPACT_CARD_HEIGHT = 112;

export function VetMap({
  query,
  originState: { origin },
  onChooseCity,
  onShowList,
  ...filterProps
}: SearchViewProps & { onShowList: () => void }): ReactElement {
  const { MarkerMap } = useAdapters();
  const insets = useScreenInsets();
  const isCompact = useIsShortWindow();
  const [selectedVetId, setSelectedVetId] = useState<string | null>(null);

  const vets = query.data ?? [];
  const selectedVet = vets.find((vet) => vet.id === selectedVetId) ?? vets[0];
  const overlappingVet = selectedVet && findNextOverlappingVet(vets, selectedVet);
  const markers = vets.map((vet) => ({
    id: vet.id,
    position: { lat: vet.lat, lng: vet.lng },
    accessibilityLabel: `Show ${vet.name}, ${formatDistance(vet.distanceKm)} away`,
    content: <RatingMarker average={vet.ratingAvg} isSelected={vet === selectedVet} isCompact={isCompact} />,
    isSelected: vet === selectedVet,
    onPress: () => setSelectedVetId(vet.id),
  }));

  function renderCard(): ReactElement {
    if (query.isPlaceholderData) return <VetCardSkeleton count={1} />;
    if (selectedVet) return <SelectedVetCard vet={selectedVet} isCompact={isCompact} />;
    return <NoVetsState {...filterProps} variant="compact" onChooseCity={onChooseCity} />;
  }

  return (
    <View style={styles.screen}>
      <MarkerMap
        accessibilityLabel="Map of vets"
        markers={markers}
        userPosition={origin?.position}
        edgePadding={{
          top: insets.top + FILTERS_HEIGHT,
          bottom: insets.tabBar + (isCompact ? COMPACT_CARD_HEIGHT : CARD_HEIGHT),
          left: 0,
          right: 0,
        }}
        style={StyleSheet.absoluteFill}
      />
      <Column gap="md" style={[styles.overlay, styles.filters, { top: insets.top }]}>
        <Row gap="sm">
          <Column flex={1}>
            <NameSearchField {...filterProps} variant="raised" />
          </Column>
          <Button
            label="List"
            icon={isCompact ? undefined : ListBulletsIcon}
            variant="outline"
            size="small"
            onPress={onShowList}
          />
        </Row>
        <FilterChips {...filterProps} />
        <OfflineBanner query={query} />
      </Column>
      <Column gap="sm" padding="md" style={[styles.overlay, { bottom: insets.tabBar }]}>
        <Row gap="sm" justify="center" isWrapping style={styles.buttons}>
          <LoadMoreButton query={query} label="Show more vets" />
          {overlappingVet && (
            <Button
              label="Next vet here"
              icon={UsersIcon}
              variant="outline"
              size="small"
              onPress={() => setSelectedVetId(overlappingVet.id)}
            />
          )}
        </Row>
        <QueryView query={query} variant="compact" skeleton={<VetCardSkeleton count={1} />}>
          {renderCard}
        </QueryView>
      </Column>
    </View>
  );
}

/** The compact card omits the free times, which would cover most of a short window's map. */
function SelectedVetCard({ vet, isCompact }: { vet: NearbyVet; isCompact: boolean }): ReactElement {
  const now = useNow();
  if (!isCompact) return <VetCard vet={vet} now={now} />;
  return (
    <Card padding="md">
      <VetProfileLink vet={vet} />
    </Card>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surfaceMuted },
  overlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  buttons: { pointerEvents: 'box-none' },
  filters: { paddingHorizontal: sizes.pageMargin },
});
