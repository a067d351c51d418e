import { Linking, Platform } from 'react-native';

import type { LinkAdapter } from '../types/external-apps';
import type { Position } from '../types/location';

function getDirectionsUrl({ lat, lng }: Position): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
}

/** A trunk prefix in parentheses, as in "+44 (0)117", is not dialled after a country code. */
function getPhoneUrl(phoneNumber: string): string {
  return `tel:${phoneNumber.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}

export const nativeLinks: LinkAdapter = {
  callPhoneNumber: (phoneNumber) => Linking.openURL(getPhoneUrl(phoneNumber)),
  openDirections: (destination) => Linking.openURL(getDirectionsUrl(destination)),
};
