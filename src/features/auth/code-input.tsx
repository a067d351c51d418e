import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText, colors, Field, radii, Row, sizes } from '@/ui';

import { CODE_LENGTH, parseSignInCode } from './sign-in-code';

const LABEL = 'Sign-in code';
const CELL_HEIGHT = 60;
const CELL_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

interface CodeInputProps {
  code: string;
  onChange: (code: string) => void;
  error: string | null;
}

/** One transparent input covers the cells, so that paste, autofill and screen readers see a single field. */
export function CodeInput({ code, onChange, error }: CodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={LABEL} isLabelHidden error={error}>
      <View>
        <Row gap="sm" aria-hidden>
          {CELL_INDEXES.map((index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index < code.length && styles.filledCell,
                isFocused && index === code.length && styles.activeCell,
                error !== null && styles.invalidCell,
              ]}
            >
              <AppText variant="titleSmall">{code.charAt(index)}</AppText>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={LABEL}
          value={code}
          // maxLength would truncate a pasted "123 456" before the space is removed.
          onChangeText={(text) => onChange(parseSignInCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
  },
  filledCell: { borderColor: colors.primarySoft, backgroundColor: colors.primarySoft },
  activeCell: { borderWidth: 2 * sizes.border, borderColor: colors.primary },
  invalidCell: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { color: colors.transparent, opacity: 0.02 },
});
