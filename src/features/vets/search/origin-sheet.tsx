import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import type { ReactElement } from 'react';

import { usePermission } from '@/core/device/use-permission';
import { useAccount } from '@/core/session';
import { CitySheet } from '@/features/cities/city-sheet';
import { Column, ListRow, type SheetStateProps } from '@/ui';

import type { SearchOriginState } from '../use-search-origin';

export function OriginSheet({
  originState,
  ...sheetProps
}: SheetStateProps & { originState: SearchOriginState }): ReactElement {
  const { city, cityLocation } = useAccount();
  const { status } = usePermission('location');

  return (
    <CitySheet {...sheetProps} onSelect={originState.selectCity}>
      <Column>
        <ListRow
          icon={NavigationArrowIcon}
          title="Near you"
          subtitle={status === 'blocked' ? 'Turn on location in Settings' : "Use your phone's location"}
          onPress={() => {
            sheetProps.onClose();
            void originState.selectDevicePosition();
          }}
        />
        {city !== null && cityLocation !== null && (
          <ListRow
            icon={HouseIcon}
            title={city}
            subtitle="Your city"
            onPress={() => {
              sheetProps.onClose();
              originState.selectCity({ ...cityLocation, label: city });
            }}
          />
        )}
      </Column>
    </CitySheet>
  );
}
