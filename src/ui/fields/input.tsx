import { use, type ReactElement } from 'react';
import { StyleSheet, TextInput, type StyleProp, type TextStyle } from 'react-native';

import { colors, spacing, textStyles } from '../theme';
import { IsInsideSheetContext, SheetTextInputContext, type InputProps } from './text-input-context';
import { usePendingText } from './use-pending-text';

type StyledInputProps = InputProps & { style?: StyleProp<TextStyle> };

/** An unframed text input. Inside a Sheet it renders the component that moves the sheet with the keyboard. */
export function Input({ style, ...inputProps }: StyledInputProps): ReactElement {
  const InputComponent = use(IsInsideSheetContext) ? SheetInput : TextInput;
  return (
    <InputComponent
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

function SheetInput(inputProps: StyledInputProps): ReactElement {
  const { sheetTextInput: InputComponent } = use(SheetTextInputContext);
  const textProps = usePendingText(inputProps);
  return <InputComponent {...inputProps} {...textProps} />;
}

const styles = StyleSheet.create({
  input: {
    ...textStyles.input,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: spacing.none,
    paddingVertical: spacing.md,
    color: colors.text,
    // The surrounding frame indicates focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
