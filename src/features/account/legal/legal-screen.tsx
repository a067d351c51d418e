import type { ReactElement } from 'react';

import { useOptionalAccount } from '@/core/session';
import { AppText, Divider, Screen, Section, StackHeader, StepHeading } from '@/ui';

export interface LegalDocument {
  title: string;
  summary: string;
  sections: { title: string; paragraphs: string[] }[];
}

export function LegalScreen({ document }: { document: LegalDocument }): ReactElement {
  const account = useOptionalAccount();
  return (
    <Screen header={<StackHeader fallbackHref={account ? '/settings' : '/welcome'} />}>
      <StepHeading title={document.title}>{document.summary}</StepHeading>
      <Divider />
      {document.sections.map(({ title, paragraphs }) => (
        <Section key={title} title={title}>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Section>
      ))}
    </Screen>
  );
}
