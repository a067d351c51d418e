import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';

import { spacing, type SpacingName } from '../theme';
import { Row } from './flex';

const REFERENCE_WINDOW_WIDTH = 375;

type GridProps = {
  /** The column count at the default text size. A narrow window or larger text reduces it. */
  columnCount: number;
  gap?: SpacingName;
  children: ReactNode;
};

export function Grid({ columnCount, gap = 'sm', children }: GridProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const widthRatio = Math.min(width / (REFERENCE_WINDOW_WIDTH * fontScale), 1);
  const fittedColumnCount = Math.max(Math.round(columnCount * widthRatio), 1);
  const cellPadding = spacing[gap] / 2;
  // Round down: a total above 100% from floating-point error would wrap the last column.
  const cellPercentage = Math.floor(1000 / fittedColumnCount) / 10;
  const cellStyle: ViewStyle = { width: `${cellPercentage}%`, padding: cellPadding };
  return (
    <Row align="flex-start" isWrapping style={{ margin: -cellPadding }}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </Row>
  );
}
