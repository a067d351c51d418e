import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import type { ReactElement } from 'react';

import { Banner } from '@/ui';

import type { SearchOriginState } from '../use-search-origin';

export interface OriginProps {
  originState: SearchOriginState;
  onChooseCity: () => void;
}

/** Says why the search does not use the device's position, and offers the way to change that. */
export function LocationBanner({ originState, onChooseCity }: OriginProps): ReactElement | null {
  const { fallbackReason, selectDevicePosition } = originState;
  if (fallbackReason === null) return null;

  async function requestPosition(): Promise<void> {
    if (!(await selectDevicePosition())) onChooseCity();
  }

  const contentByReason = {
    undetermined: {
      message: 'See the vets closest to you right now.',
      action: { label: 'Use my location', onPress: requestPosition },
    },
    denied: {
      message: 'Location is off, so we search by city.',
      action: { label: 'Choose a city', onPress: onChooseCity },
    },
    blocked: {
      message: 'Location is off for Tailwell. Choose a city above, or turn it on.',
      action: { label: 'Open settings', onPress: requestPosition },
    },
    unavailable: {
      message: "We couldn't find your position, so we search by city.",
      action: { label: 'Try again', onPress: requestPosition },
    },
  };
  return <Banner tone="info" icon={NavigationArrowIcon} {...contentByReason[fallbackReason]} />;
}
