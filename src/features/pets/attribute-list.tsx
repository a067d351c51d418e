import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Row, RowGroup, spacing } from '@/ui';

export interface Attribute {
  label: string;
  /** An attribute without a value is left out. */
  value: string | null;
}

export function AttributeList({ attributes }: { attributes: Attribute[] }): ReactElement {
  return (
    <RowGroup>
      {attributes
        .filter(({ value }) => value)
        .map(({ label, value }) => (
          <Row key={label} accessible justify="space-between" isWrapping style={styles.row}>
            <AppText color="textMuted">{label}</AppText>
            <AppText selectable>{value}</AppText>
          </Row>
        ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.xl, paddingVertical: spacing.md },
});
