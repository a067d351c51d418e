import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon, type IconComponent } from '../images/app-icon';
import { Row } from '../layout/flex';
import { AppText } from '../text/app-text';
import { colors, radii, spacing, tones, type Tone } from '../theme';

type BadgeProps = { label: string; tone?: Tone; icon?: IconComponent };

export function Badge({ label, tone = 'primary', icon }: BadgeProps): ReactElement {
  const { background, foreground } = tones[tone];
  // The outer Row keeps the badge at its content width inside a Column.
  return (
    <Row style={styles.container}>
      <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
        {icon && <AppIcon icon={icon} size="xs" color={foreground} weight="bold" />}
        <AppText variant="footnoteBold" color={foreground}>
          {label}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  badge: { flexShrink: 1, borderRadius: radii.card, paddingHorizontal: 10, paddingVertical: spacing.xs },
});
