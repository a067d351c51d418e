import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../layout/flex';
import { PressableScale } from '../motion/pressable-scale';
import { ListRowContent, type ListRowContentProps } from './list-row-content';

type ListRowProps = ListRowContentProps & {
  onPress?: () => void;
  /** The accessible name of a pressable row. It defaults to the row's text. */
  label?: string;
  /** A control at the end of the row. It is a sibling of the pressable part, so screen readers reach both. */
  trailing?: ReactNode;
};

export function ListRow({ onPress, label, trailing, ...contentProps }: ListRowProps): ReactElement {
  return (
    <Row gap="md">
      {onPress ? (
        <PressableScale label={label ?? null} onPress={onPress} style={styles.pressable}>
          <ListRowContent hasChevron={!trailing && !contentProps.badge} {...contentProps} />
        </PressableScale>
      ) : (
        <ListRowContent {...contentProps} />
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  pressable: { flex: 1, flexDirection: 'row' },
});
