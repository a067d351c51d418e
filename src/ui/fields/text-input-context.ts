import { createContext, type ComponentType, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

export type InputProps = Omit<TextInputProps, 'style'> & {
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
};

export type SheetTextInput = ComponentType<TextInputProps>;

/** The input component that UiProvider received for use inside a Sheet. */
export const SheetTextInputContext = createContext<{ sheetTextInput: SheetTextInput }>({
  sheetTextInput: TextInput,
});

export const IsInsideSheetContext = createContext(false);
