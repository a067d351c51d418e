import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type SpacingName } from '../theme';

type FlexProps = ViewProps & {
  gap?: SpacingName;
  padding?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
};

export function Column({
  gap = 'none',
  padding = 'none',
  align,
  justify,
  flex,
  style,
  ...viewProps
}: FlexProps): ReactElement {
  const layoutStyle: ViewStyle = {
    gap: spacing[gap],
    padding: spacing[padding],
    alignItems: align,
    justifyContent: justify,
    flex,
  };
  return <View {...viewProps} style={StyleSheet.flatten([layoutStyle, style])} />;
}

type RowProps = FlexProps & { isWrapping?: boolean };

export function Row({ align = 'center', isWrapping = false, style, ...flexProps }: RowProps): ReactElement {
  const directionStyle: ViewStyle = { flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' };
  return <Column {...flexProps} align={align} style={[directionStyle, style]} />;
}
