import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { colors, textStyles, type ColorName, type TextVariant } from '../theme';

// Titles scale less than body text, so that a long word still fits on a 320 pt screen.
const MAX_SCALED_FONT_SIZE = 42;

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
};

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const textStyle = textStyles[variant];
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / textStyle.fontSize}
      {...textProps}
      style={[styles.text, textStyle, { color: colors[color], textAlign: align }, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
});
