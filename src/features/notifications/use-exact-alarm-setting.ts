import { useErrorToast } from '@/core/components';
import { useAdapters } from '@/core/device/adapters';
import { usePermission } from '@/core/device/use-permission';
import { useAccount } from '@/core/session';

interface ExactAlarmSetting {
  /** Whether this phone schedules notifications that can be late without the setting. */
  isRequired: boolean;
  openSetting: () => void;
}

/** Android's "Alarms & reminders" setting, which is on the app's page in the system settings. */
export function useExactAlarmSetting(): ExactAlarmSetting {
  const { notifications } = useAdapters();
  const { pushEnabled, role } = useAccount();
  const { status, openSettings } = usePermission('notifications');
  const showError = useErrorToast();
  const hasLocalSchedule = role === 'owner' && pushEnabled && status === 'granted';

  return {
    isRequired: hasLocalSchedule && notifications.requiresExactAlarmPermission(),
    openSetting: () => void openSettings().catch(showError),
  };
}
