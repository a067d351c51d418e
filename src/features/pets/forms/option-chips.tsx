import type { ReactElement } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';

import { Chip, ChipRow, type Option } from '@/ui';

interface OptionChipsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null>;
  options: readonly Option<string>[];
}

/** One-tap values for the form field `name`. */
export function OptionChips<Values extends FieldValues, Output>({
  control,
  name,
  options,
}: OptionChipsProps<Values, Output>): ReactElement {
  const { field } = useController({ control, name });
  return (
    <ChipRow>
      {options.map(({ label, value }) => (
        <Chip
          key={label}
          label={label}
          isSelected={value === field.value}
          onPress={() => field.onChange(value)}
        />
      ))}
    </ChipRow>
  );
}

export function createTextOptions(texts: string[]): Option<string>[] {
  return texts.map((text) => ({ label: text, value: text }));
}
