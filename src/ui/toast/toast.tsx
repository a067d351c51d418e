import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import type { Action } from '../buttons/button';
import { AppIcon } from '../images/app-icon';
import { Spinner } from '../indicators/spinner';
import { useScreenInsets } from '../layout/use-screen-insets';
import { FadeIn } from '../motion/fade-in';
import { PressableScale } from '../motion/pressable-scale';
import { useFooterHeight } from '../screens/footer-height';
import { useHasOpenSheet } from '../sheets/sheet-stack';
import { AppText } from '../text/app-text';
import { colors, radii, shadows, sizes, spacing } from '../theme';

const TOAST_ICONS = { success: CheckCircleIcon, error: WarningCircleIcon, info: InfoIcon };

export type ToastOptions = {
  message: string;
  /** Defaults to `success`. A `progress` toast has no timeout: it stays until it is hidden or replaced. */
  tone?: keyof typeof TOAST_ICONS | 'progress';
  action?: Pick<Action, 'label' | 'onPress'>;
};

type ToastProps = ToastOptions & { onDismiss: () => void };

export function Toast({ message, tone = 'success', action, onDismiss }: ToastProps): ReactElement {
  const insets = useScreenInsets();
  const hasOpenSheet = useHasOpenSheet();
  const footerHeight = useFooterHeight();
  const bottomOffset = Math.max(insets.tabBar, footerHeight) + spacing.md;
  const positionStyle = hasOpenSheet ? { top: insets.top } : { bottom: bottomOffset };

  function handleActionPress(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <KeyboardStickyView
      enabled={!hasOpenSheet}
      style={[styles.container, !action && styles.passThrough, positionStyle]}
    >
      <FadeIn key={message} style={[styles.toast, tone === 'error' && styles.error]}>
        {tone === 'progress' ? (
          <Spinner label={message} color="onPrimary" />
        ) : (
          <AppIcon icon={TOAST_ICONS[tone]} color="onPrimary" weight="fill" />
        )}
        <AppText role="status" variant="option" color="onPrimary" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <PressableScale label={action.label} onPress={handleActionPress} style={styles.action}>
            <AppText variant="label" color="primarySoft" align="right">
              {action.label}
            </AppText>
          </PressableScale>
        )}
      </FadeIn>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: sizes.pageMargin, right: sizes.pageMargin },
  passThrough: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  error: { backgroundColor: colors.danger },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
});
