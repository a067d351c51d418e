import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Divider } from '../layout/divider';
import { spacing } from '../theme';
import { Card } from './card';

/** A card that draws a divider between its direct children. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card gap="none" padding="none" style={styles.group}>
      {rows.map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: spacing.lg },
});
