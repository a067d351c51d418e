import { type Href, router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { type IconComponent, ListRow, RowGroup, Section } from '@/ui';

interface RecordSectionProps {
  title: string;
  /** The accessible name of the Add button. */
  addLabel: string;
  addHref: Href;
  isEmpty: boolean;
  emptyRow: { icon: IconComponent; title: string; subtitle: string };
  children: ReactNode;
}

export function RecordSection({
  title,
  addLabel,
  addHref,
  isEmpty,
  emptyRow,
  children,
}: RecordSectionProps): ReactElement {
  const openForm = (): void => router.navigate(addHref);
  return (
    <Section title={title} action={{ label: 'Add', accessibilityLabel: addLabel, onPress: openForm }}>
      {isEmpty ? (
        <RowGroup>
          <ListRow {...emptyRow} iconTone="neutral" onPress={openForm} />
        </RowGroup>
      ) : (
        children
      )}
    </Section>
  );
}
