import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement, ReactNode } from 'react';

import { AppIcon } from '../images/app-icon';
import { Column, Row } from '../layout/flex';
import { AppText } from '../text/app-text';

export type FieldProps = {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces `hint` when set. */
  error?: string | null;
};

type CharacterCount = { count: number; limit: number };

export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  counter,
  children,
}: FieldProps & { counter?: CharacterCount; children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Row gap="md" justify="space-between">
          <AppText variant="label">{label}</AppText>
          {counter && <CharacterCounter {...counter} />}
        </Row>
      )}
      {children}
      {Boolean(error) && (
        <Row gap="xs" align="flex-start">
          <AppIcon icon={WarningCircleIcon} size="sm" color="danger" weight="fill" />
          <AppText role="alert" aria-live="polite" variant="caption" color="danger">
            {error}
          </AppText>
        </Row>
      )}
      {!error && Boolean(hint) && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

function CharacterCounter({ count, limit }: CharacterCount): ReactElement {
  if (count > limit) {
    return (
      <AppText
        variant="captionBold"
        color="danger"
      >{`${count}/${limit} · ${count - limit} too many`}</AppText>
    );
  }
  return <AppText variant="caption" color="textMuted">{`${count}/${limit}`}</AppText>;
}
