import { router } from 'expo-router';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import type { ReactElement } from 'react';

import { useErrorToast } from '@/core/components';
import { usePermission } from '@/core/device/use-permission';
import { useAccount } from '@/core/session';
import { type Action, Banner } from '@/ui';

interface NotificationPermissionBannerProps {
  /** Completes the sentence "Get an alert …", as in "when a dose is due". */
  trigger: string;
}

/** Offers the next step towards receiving notifications. Renders nothing once they can arrive. */
export function NotificationPermissionBanner({
  trigger,
}: NotificationPermissionBannerProps): ReactElement | null {
  const { status, requestPermission, openSettings } = usePermission('notifications');
  const { pushEnabled } = useAccount();
  const showError = useErrorToast();
  const requestAction = {
    label: 'Turn on notifications',
    onPress: () => void requestPermission().catch(showError),
  };
  const systemSettingsAction = {
    label: 'Open settings',
    onPress: () => void openSettings().catch(showError),
  };
  const appSettingsAction = { label: 'Open settings', onPress: () => router.navigate('/settings') };

  switch (status) {
    case undefined:
      return null;
    case 'undetermined':
      return (
        <Banner tone="info" icon={BellIcon} message={`Get an alert ${trigger}.`} action={requestAction} />
      );
    case 'denied':
      return <NotificationsOffBanner trigger={trigger} action={requestAction} />;
    case 'blocked':
      return <NotificationsOffBanner trigger={trigger} action={systemSettingsAction} />;
    case 'granted':
      return pushEnabled ? null : <NotificationsOffBanner trigger={trigger} action={appSettingsAction} />;
  }
}

function NotificationsOffBanner({ trigger, action }: { trigger: string; action: Action }): ReactElement {
  return (
    <Banner
      tone="warning"
      icon={BellSlashIcon}
      lead="Notifications are off."
      message={`Turn them on to get an alert ${trigger}.`}
      action={action}
    />
  );
}
