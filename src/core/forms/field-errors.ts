import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { ApiError } from '@/core/api';

const REFUSED_VALUE_MESSAGE = "We can't accept this. Check it and try again.";

/** Marks each form field that the server refused. The server's own messages are not worded for users. */
export function showFieldErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: Error,
): void {
  if (!(error instanceof ApiError)) return;
  for (const name of Object.keys(error.body.fieldErrors ?? {})) {
    if (isFieldName(name, form.getValues()))
      form.setError(name, { message: REFUSED_VALUE_MESSAGE }, { shouldFocus: true });
  }
}

function isFieldName<Values extends FieldValues>(name: string, values: Values): name is FieldPath<Values> {
  return name in values;
}
