import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppIcon, type IconComponent } from '../images/app-icon';
import { IconTile } from '../images/icon-tile';
import { Column, Row } from '../layout/flex';
import { useHasLargeText } from '../layout/use-has-large-text';
import { AppText } from '../text/app-text';
import { sizes, spacing, type ColorName, type Tone } from '../theme';

// `value` and `badge` move under the title when they would leave it less than this width.
const MIN_TITLE_WIDTH = 132;

export type ListRowContentProps = {
  title: string;
  titleColor?: ColorName;
  titleLineCount?: number;
  /** Text, optionally with BoldText spans. */
  subtitle?: ReactNode;
  subtitleLineCount?: number;
  /** Shown in an IconTile at the start of the row, unless large text needs the width. */
  icon?: IconComponent;
  iconTone?: Tone;
  leading?: ReactNode;
  /** Muted text at the end of the row. */
  value?: string;
  /** Non-interactive content at the end of the row. */
  badge?: ReactNode;
  hasChevron?: boolean;
};

export function ListRowContent({
  title,
  titleColor,
  titleLineCount,
  subtitle,
  subtitleLineCount,
  icon,
  iconTone,
  leading,
  value,
  badge,
  hasChevron = false,
}: ListRowContentProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  return (
    <Row gap="md" flex={1} style={styles.content}>
      {leading}
      {icon && !hasLargeText && <IconTile icon={icon} tone={iconTone} />}
      <Row flex={1} isWrapping style={styles.body}>
        <Column style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <AppText variant="subheading" color={titleColor} numberOfLines={titleLineCount}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="textMuted" numberOfLines={subtitleLineCount}>
              {subtitle}
            </AppText>
          )}
        </Column>
        {Boolean(value) && (
          <AppText variant="caption" color="textMuted">
            {value}
          </AppText>
        )}
        {badge}
      </Row>
      {hasChevron && <AppIcon icon={CaretRightIcon} size="sm" color="iconMuted" weight="bold" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: sizes.control, paddingVertical: spacing.md },
  body: { columnGap: spacing.sm, rowGap: spacing.xs },
  titles: { flexGrow: 1, flexShrink: 1 },
});
