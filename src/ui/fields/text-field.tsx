import { useState, type ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { AppIcon, type IconComponent } from '../images/app-icon';
import { Row } from '../layout/flex';
import { AppText } from '../text/app-text';
import { spacing } from '../theme';
import { Field, type FieldProps } from './field';
import { fieldStyles } from './field-styles';
import { Input } from './input';
import type { InputProps } from './text-input-context';

const MULTILINE_LINE_HEIGHT = 23;

export type TextFieldProps = FieldProps &
  InputProps & {
    icon?: IconComponent;
    /** A unit shown after the text. */
    suffix?: string;
    /** Shows a counter. Unlike `maxLength`, it keeps longer text and shows the excess. */
    characterLimit?: number;
    /** The minimum height of a `multiline` field, in lines. */
    minLineCount?: number;
  };

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  suffix,
  characterLimit,
  minLineCount = 3,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const counter =
    characterLimit === undefined ? undefined : { count: inputProps.value.length, limit: characterLimit };
  const heightStyle: TextStyle = { minHeight: minLineCount * MULTILINE_LINE_HEIGHT + 2 * spacing.md };
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} counter={counter}>
      <Row
        gap="md"
        style={[
          fieldStyles.frame,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
          inputProps.editable === false && fieldStyles.disabled,
        ]}
      >
        {icon && <AppIcon icon={icon} color="textMuted" />}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={inputProps.multiline && [styles.multiline, heightStyle]}
        />
        {Boolean(suffix) && <AppText color="textMuted">{suffix}</AppText>}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { lineHeight: MULTILINE_LINE_HEIGHT, textAlignVertical: 'top' },
});
