import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../buttons/icon-button';
import { AppIcon, type IconComponent } from '../images/app-icon';
import { Row } from '../layout/flex';
import { PressableScale } from '../motion/pressable-scale';
import { AppText } from '../text/app-text';
import { spacing } from '../theme';
import { Field, type FieldProps } from './field';
import { fieldStyles } from './field-styles';

export type PickerFieldProps = FieldProps & {
  /** The formatted selection, or null to show `placeholder`. */
  value: string | null;
  placeholder: string;
  onPress: () => void;
  /** Defaults to a caret. Null removes it, for a narrow field. */
  icon?: IconComponent | null;
  /** Replaces the icon with a clear button while there is a value. */
  onClear?: () => void;
};

export function PickerField({
  value,
  placeholder,
  onPress,
  icon = CaretDownIcon,
  onClear,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { label, error, hint } = fieldProps;
  const displayedText = value || placeholder;
  const isClearable = Boolean(value) && onClear !== undefined;
  return (
    <Field {...fieldProps}>
      <Row
        style={[
          fieldStyles.frame,
          isClearable && fieldStyles.withClearButton,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        <PressableScale
          label={`${label}, ${displayedText}`}
          accessibilityHint={error ?? hint}
          onPress={onPress}
          style={styles.pressable}
        >
          <AppText variant="input" color={value ? 'text' : 'textMuted'}>
            {displayedText}
          </AppText>
          {!isClearable && icon && <AppIcon icon={icon} color="textMuted" />}
        </PressableScale>
        {isClearable && (
          <IconButton icon={XCircleIcon} label={`Clear ${label}`} variant="plain" onPress={onClear} />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  pressable: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
});
