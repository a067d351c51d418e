import { useErrorToast } from '@/core/components';
import { usePermission } from '@/core/device/use-permission';

/** Returns a function that shows the system's permission prompt, unless the permission is granted or blocked. */
export function useNotificationPrompt(): () => void {
  const { status, requestPermission } = usePermission('notifications');
  const showError = useErrorToast();

  return () => {
    // Android reports "denied" before its first prompt.
    if (status === 'undetermined' || status === 'denied') requestPermission().catch(showError);
  };
}
