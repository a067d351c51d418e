import { useToast } from '@/ui';

/** Returns a form's `onInvalid` handler. A picker or photo field takes no focus, so its error can be out of view. */
export function useInvalidFormToast(): () => void {
  const { showToast } = useToast();
  return () => showToast({ tone: 'error', message: 'Check the highlighted fields.' });
}
