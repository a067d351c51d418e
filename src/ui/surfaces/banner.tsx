import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from '../buttons/button';
import { AppIcon, type IconComponent } from '../images/app-icon';
import { Column, Row } from '../layout/flex';
import { PressableScale } from '../motion/pressable-scale';
import { AppText } from '../text/app-text';
import { BoldText } from '../text/inline-text';
import { colors, radii, sizes, spacing, tones } from '../theme';

const BANNER_TONES = {
  info: { ...tones.primary, defaultIcon: InfoIcon, iconWeight: 'regular', role: 'status' },
  warning: { ...tones.warning, defaultIcon: WarningCircleIcon, iconWeight: 'regular', role: 'alert' },
  danger: { ...tones.danger, defaultIcon: WarningIcon, iconWeight: 'fill', role: 'alert' },
} as const;

type BannerProps = {
  tone: keyof typeof BANNER_TONES;
  /** Bold text before `message`, with its own punctuation. */
  lead?: string;
  message: string;
  icon?: IconComponent;
  action?: Pick<Action, 'label' | 'onPress'>;
};

export function Banner({ tone, lead, message, icon, action }: BannerProps): ReactElement {
  const { background, foreground, defaultIcon, iconWeight, role } = BANNER_TONES[tone];
  return (
    <Row gap="md" align="flex-start" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <AppIcon icon={icon ?? defaultIcon} color={foreground} weight={iconWeight} />
      <Column flex={1}>
        <AppText role={role} aria-live="polite" variant="bodySmall" color={foreground}>
          {Boolean(lead) && <BoldText>{lead} </BoldText>}
          {message}
        </AppText>
        {action && (
          <PressableScale label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText variant="label" color={foreground} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </PressableScale>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.control, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
