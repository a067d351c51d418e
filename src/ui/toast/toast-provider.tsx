import { createContext, use, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { playSuccessHaptic, playWarningHaptic } from '../motion/haptics';
import { Toast, type ToastOptions } from './toast';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;

type ToastController = {
  /** Replaces the current toast. Its identity is stable across renders. */
  showToast: (options: ToastOptions) => void;
  hideToast: () => void;
};

const ToastContext = createContext<ToastController | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const controller = useMemo(() => ({ showToast: setToast, hideToast: () => setToast(null) }), []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    announceToast(toast);
    if (toast.tone === 'progress') {
      return undefined;
    }
    const durationMs = toast.action || toast.tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeout = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={controller}>
      {children}
      {toast && <Toast {...toast} onDismiss={controller.hideToast} />}
    </ToastContext>
  );
}

export function useToast(): ToastController {
  const controller = use(ToastContext);
  if (!controller) {
    throw new Error('useToast was called outside UiProvider');
  }
  return controller;
}

function announceToast({ message, tone = 'success' }: ToastOptions): void {
  AccessibilityInfo.announceForAccessibility(message);
  if (tone === 'success') {
    playSuccessHaptic();
  } else if (tone === 'error') {
    playWarningHaptic();
  }
}
