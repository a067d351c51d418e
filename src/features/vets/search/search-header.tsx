import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import type { ReactElement } from 'react';

import { AppIcon, AppText, Button, PressableScale, Row, spacing, TabHeader } from '@/ui';

import type { SearchOriginState } from '../use-search-origin';
import type { OriginProps } from './location-banner';

export function SearchHeader({
  originState,
  onChooseCity,
  onShowMap,
}: OriginProps & { onShowMap?: () => void }): ReactElement {
  const originLabel = getOriginLabel(originState);
  return (
    <TabHeader
      title="Find a vet"
      subtitle={
        <PressableScale label={`Search area, ${originLabel}`} hitSlop={spacing.md} onPress={onChooseCity}>
          <Row gap="xs">
            <AppIcon icon={MapPinIcon} size="sm" color="primary" weight="fill" />
            <AppText color="textMuted" numberOfLines={1}>
              {originLabel}
            </AppText>
            <AppIcon icon={CaretDownIcon} size="xs" color="textMuted" />
          </Row>
        </PressableScale>
      }
      actions={
        onShowMap && (
          <Button label="Map" icon={MapTrifoldIcon} variant="soft" size="small" onPress={onShowMap} />
        )
      }
    />
  );
}

function getOriginLabel({ origin, isLocating }: SearchOriginState): string {
  if (isLocating) return 'Finding you…';
  if (origin === null) return 'Choose a city';
  return origin.cityLabel ?? 'Near you';
}
