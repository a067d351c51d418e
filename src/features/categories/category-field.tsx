import type { ReactElement } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { z } from 'zod';

import { categoryLabels, listOptions } from '@/core/format';
import type { Category } from '@/core/queries/articles';
import { Chip, Field, Row } from '@/ui';

const OPTIONS = listOptions(categoryLabels);

export const categorySchema = z.enum(
  OPTIONS.map((option) => option.value),
  'Choose a category.',
);

interface CategoryFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Category>;
}

export function CategoryField<Values extends FieldValues>(props: CategoryFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController(props);
  return (
    <Field label="Category" error={fieldState.error?.message}>
      <Row role="radiogroup" aria-label="Category" gap="sm" isWrapping>
        {OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </Row>
    </Field>
  );
}
