import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/ui';

const SUGGESTED_TITLES = ['Flea treatment', 'Worming', 'Grooming', 'Nail trim', 'Check-up', 'Order food'];

export function TitleSuggestions({ onSelect }: { onSelect: (title: string) => void }): ReactElement {
  return (
    <ChipRow>
      {SUGGESTED_TITLES.map((title) => (
        <Chip key={title} label={title} onPress={() => onSelect(title)} />
      ))}
    </ChipRow>
  );
}
