import type { LatLng, MapViewProps } from 'react-native-maps';

import type { Position } from '../types/location';

/** A flat, north-up, light map without the provider's own controls. */
export const BASE_MAP_PROPS: MapViewProps = {
  userInterfaceStyle: 'light',
  pitchEnabled: false,
  rotateEnabled: false,
  toolbarEnabled: false,
  moveOnMarkerPress: false,
};

export function convertToCoordinate({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}
