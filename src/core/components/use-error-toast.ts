import { getErrorMessage } from '@/core/api';
import { useToast } from '@/ui';

/** Returns the `onError` of a one-tap action that has no form to show a banner in. */
export function useErrorToast(): (error: unknown) => void {
  const { showToast } = useToast();
  return (error) => showToast({ tone: 'error', message: getErrorMessage(error) });
}
