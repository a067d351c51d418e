import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { specialtyLabels } from '@/core/format';
import type { Vet } from '@/core/queries/vets';
import { VetAvatar } from '@/features/photos/vet-avatar';
import { AppText, Column, Row, VerifiedMark } from '@/ui';

/** With less width beside the photo, the text moves below it, so that a long surname is not broken. */
const MIN_TEXT_WIDTH = 200;

export function VetHeading({ vet }: { vet: Vet }): ReactElement {
  return (
    <Row gap="lg" align="flex-start" isWrapping>
      <VetAvatar vet={vet} size="xxl" />
      <Column style={styles.text}>
        <Row gap="xs">
          <AppText variant="headingLarge" role="heading">
            {vet.name}
          </AppText>
          {vet.isVerified && <VerifiedMark />}
        </Row>
        <AppText color="textMuted">{specialtyLabels[vet.specialty]}</AppText>
        {vet.feeNote !== null && (
          <AppText variant="caption" color="textMuted">
            {vet.feeNote}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH, alignSelf: 'center' },
});
