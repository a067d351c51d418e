import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../layout/flex';

/** Lays buttons out two to a line, or one to a line when their labels need the width. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="sm" align="flex-start" isWrapping>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
