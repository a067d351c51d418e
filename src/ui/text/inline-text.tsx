import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { colors, fontFamilies, type ColorName } from '../theme';

type BoldTextProps = { color?: ColorName; children: ReactNode };

/** A bold span inside an AppText. It inherits the size, and the colour unless `color` is given. */
export function BoldText({ color, children }: BoldTextProps): ReactElement {
  return <Text style={[styles.bold, color && { color: colors[color] }]}>{children}</Text>;
}

type InlineLinkProps = { onPress: () => void; children: ReactNode };

/** An underlined link inside an AppText. */
export function InlineLink({ onPress, children }: InlineLinkProps): ReactElement {
  return (
    <Text role="link" onPress={onPress} style={styles.link}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  bold: { fontFamily: fontFamilies.bold },
  link: { textDecorationLine: 'underline' },
});
