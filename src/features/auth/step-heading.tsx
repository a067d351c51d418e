import type { ReactElement, ReactNode } from 'react';

import { AppText, Column } from '@/ui';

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
