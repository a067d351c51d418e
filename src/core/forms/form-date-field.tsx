import type { ReactElement } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';

import { DateField, type DateFieldProps } from '@/core/device/date-field';

type FormDateFieldProps<Values extends FieldValues, Output> = Omit<
  DateFieldProps,
  'value' | 'onChange' | 'onClear' | 'error'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null>;
  /** Shows a button that sets the value to null. */
  isClearable?: boolean;
};

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  isClearable = false,
  ...dateFieldProps
}: FormDateFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      {...dateFieldProps}
      value={field.value}
      onChange={field.onChange}
      onClear={isClearable ? () => field.onChange(null) : undefined}
      error={fieldState.error?.message}
    />
  );
}
