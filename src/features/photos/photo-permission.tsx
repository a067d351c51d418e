import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import type { ReactElement } from 'react';

import { usePermission } from '@/core/device/use-permission';
import { Banner } from '@/ui';

export function useIsPhotoAccessDenied(): boolean {
  const { status } = usePermission('photos');
  return status === 'denied' || status === 'blocked';
}

/** Says why adding a photo is disabled. Renders nothing unless photo access is denied. */
export function PhotoPermissionBanner(): ReactElement | null {
  const { openSettings } = usePermission('photos');
  const isDenied = useIsPhotoAccessDenied();
  if (!isDenied) return null;

  return (
    <Banner
      tone="warning"
      icon={ImagesIcon}
      lead="Photo access is off."
      message="Allow it in Settings to add photos."
      action={{ label: 'Open settings', onPress: () => void openSettings() }}
    />
  );
}
