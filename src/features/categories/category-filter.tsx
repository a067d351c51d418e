import type { ReactElement } from 'react';

import { categoryLabels, listOptions } from '@/core/format';
import type { Category } from '@/core/queries/articles';
import { Chip, ChipRow } from '@/ui';

const OPTIONS = [{ value: undefined, label: 'All' }, ...listOptions(categoryLabels)];

interface CategoryFilterProps {
  category: Category | undefined;
  onChange: (category: Category | undefined) => void;
}

export function CategoryFilter({ category, onChange }: CategoryFilterProps): ReactElement {
  return (
    <ChipRow>
      {OPTIONS.map(({ value, label }) => (
        <Chip key={label} label={label} isSelected={value === category} onPress={() => onChange(value)} />
      ))}
    </ChipRow>
  );
}
