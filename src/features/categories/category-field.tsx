import { type ReactElement, useImperativeHandle } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { categoryLabels, listOptions } from '@/core/format';
import type { Category } from '@/core/queries/articles';
import { Chip, Field, Row, useToast } from '@/ui';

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
  const {
    field: { ref, value: selectedCategory, onChange },
    fieldState,
  } = useController(props);
  const { showToast } = useToast();

  // The form focuses its first invalid field. Chips take no focus, so their error can be out of view.
  useImperativeHandle(ref, () => ({
    focus: (): void => {
      Keyboard.dismiss();
      showToast({ message: 'Choose a category first.', tone: 'error' });
    },
  }));

  return (
    <Field label="Category" error={fieldState.error?.message}>
      <Row role="radiogroup" aria-label="Category" gap="sm" isWrapping>
        {OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === selectedCategory}
            onPress={() => onChange(value)}
          />
        ))}
      </Row>
    </Field>
  );
}
