import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/ui';

export function EmergencyBanner(): ReactElement {
  return (
    <Banner
      tone="warning"
      lead="In an emergency, call a clinic now."
      message="Don't wait for an answer here."
      action={{ label: 'Find a vet nearby', onPress: () => router.dismissTo('/vets') }}
    />
  );
}
