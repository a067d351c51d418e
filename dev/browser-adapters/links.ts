import type { LinkAdapter } from '@/core/device/types/external-apps';

import { showSystemBanner } from './system-banner';

export const browserLinks: LinkAdapter = {
  callPhoneNumber: async (phoneNumber) => showSystemBanner('Phone', `Call ${phoneNumber}`),
  openDirections: async ({ lat, lng }) => showSystemBanner('Maps', `Directions to ${lat}, ${lng}`),
};
