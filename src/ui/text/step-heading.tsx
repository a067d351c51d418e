import type { ReactElement, ReactNode } from 'react';

import { Column } from '../layout/flex';
import { AppText } from './app-text';

export function StepHeading({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText color="textMuted">{children}</AppText>
    </Column>
  );
}
