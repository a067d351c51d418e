import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from '../buttons/button';
import { PressableScale } from '../motion/pressable-scale';
import { AppText } from '../text/app-text';
import { IconLabel } from '../text/icon-label';
import { sizes, spacing } from '../theme';
import { Column, Row } from './flex';

type SectionProps = {
  title: string;
  action?: Action;
  /** Non-interactive content at the end of the title row. */
  trailing?: ReactNode;
  children: ReactNode;
};

export function Section({ title, action, trailing, children }: SectionProps): ReactElement {
  return (
    <Column style={styles.section}>
      <Row justify="space-between" isWrapping style={styles.titleRow}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {trailing}
        {action && (
          <PressableScale
            label={action.accessibilityLabel ?? action.label}
            onPress={action.onPress}
            style={styles.action}
          >
            <IconLabel icon={action.icon} label={action.label} variant="label" color="primary" />
          </PressableScale>
        )}
      </Row>
      <Column gap="md">{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.xs, gap: spacing.xxs },
  titleRow: { columnGap: spacing.md, alignContent: 'center', minHeight: sizes.touchTarget },
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
