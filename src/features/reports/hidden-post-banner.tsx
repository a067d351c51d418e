import { router } from 'expo-router';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import type { ReactElement } from 'react';

import { Banner } from '@/ui';

/** The moderator's reason is in the notification that the author received. */
export function HiddenPostBanner(): ReactElement {
  return (
    <Banner
      tone="danger"
      icon={EyeSlashIcon}
      lead="Hidden by a moderator."
      message="Other people can't see this."
      action={{ label: 'See why in Notifications', onPress: () => router.navigate('/notifications') }}
    />
  );
}
