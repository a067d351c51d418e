import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon, type IconComponent } from '../images/app-icon';
import { HorizontalScroll } from '../layout/horizontal-scroll';
import { PressableScale } from '../motion/pressable-scale';
import { AppText } from '../text/app-text';
import { radii, sizes, spacing } from '../theme';
import { selectionStyles } from './selection-styles';

const HIT_SLOP = (sizes.touchTarget - sizes.chip) / 2;

type ChipProps = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Draws a caret, for a chip that opens a sheet. */
  hasDropdown?: boolean;
  icon?: IconComponent;
  /** An avatar of size `sm`. */
  leading?: ReactNode;
  /** Defaults to `radio` when `isSelected` is given without `hasDropdown`, otherwise to `button`. */
  role?: 'button' | 'radio' | 'checkbox';
};

export function Chip({
  label,
  onPress,
  isSelected,
  hasDropdown = false,
  icon,
  leading,
  role = isSelected === undefined || hasDropdown ? 'button' : 'radio',
}: ChipProps): ReactElement {
  const color = isSelected ? 'primary' : 'text';
  const isCheckable = role !== 'button';
  return (
    <PressableScale
      role={role}
      label={label}
      aria-checked={isCheckable ? isSelected : undefined}
      onPress={onPress}
      hasSelectionHaptic={isCheckable}
      hitSlop={HIT_SLOP}
      style={[
        styles.chip,
        Boolean(leading) && styles.withLeading,
        hasDropdown && styles.withDropdown,
        selectionStyles.option,
        isSelected && selectionStyles.selected,
      ]}
    >
      {leading}
      {icon && <AppIcon icon={icon} size="sm" color={color} />}
      <AppText variant={isSelected ? 'label' : 'option'} color={color} numberOfLines={1}>
        {label}
      </AppText>
      {hasDropdown && <AppIcon icon={CaretDownIcon} size="xs" color={color} />}
    </PressableScale>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return <HorizontalScroll gap="sm">{children}</HorizontalScroll>;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: 280,
    minHeight: sizes.chip,
    paddingLeft: 14,
    paddingRight: 14,
    borderRadius: radii.pill,
  },
  withLeading: { gap: spacing.sm, minHeight: sizes.touchTarget, paddingLeft: spacing.xs },
  withDropdown: { gap: spacing.xs, paddingRight: spacing.md },
});
