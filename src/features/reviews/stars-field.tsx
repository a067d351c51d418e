import type { ReactElement } from 'react';

import { AppText, Column, StarInput } from '@/ui';

const LABELS_BY_STAR_COUNT = ['Tap a star', 'Poor', 'Not good', 'Okay', 'Good', 'Excellent'];

interface StarsFieldProps {
  value: number;
  onChange: (stars: number) => void;
  error?: string;
}

export function StarsField({ value, onChange, error }: StarsFieldProps): ReactElement {
  return (
    <Column align="center">
      <StarInput value={value} onChange={onChange} />
      {error ? (
        <AppText role="alert" variant="label" color="danger">
          {error}
        </AppText>
      ) : (
        <AppText variant="label" color={value === 0 ? 'textMuted' : 'text'}>
          {LABELS_BY_STAR_COUNT[value]}
        </AppText>
      )}
    </Column>
  );
}
