import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon, type IconComponent, type IconWeight } from '../images/app-icon';
import { Row } from '../layout/flex';
import type { ColorName, TextVariant } from '../theme';
import { AppText } from './app-text';

type IconLabelProps = {
  label: string;
  icon?: IconComponent;
  iconWeight?: IconWeight;
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
};

export function IconLabel({
  label,
  icon,
  iconWeight,
  variant = 'caption',
  color = 'textMuted',
  isCentered = false,
}: IconLabelProps): ReactElement {
  return (
    <Row gap="xs" justify={isCentered ? 'center' : 'flex-start'} style={styles.row}>
      {icon && <AppIcon icon={icon} size="sm" color={color} weight={iconWeight} />}
      <AppText variant={variant} color={color}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, maxWidth: '100%' },
});
