import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { useStoredValue } from '@/core/storage/use-stored-value';

const draftSchema = z.record(z.string(), z.unknown());

/**
 * Restores the form from the draft stored under `draftKey`, and stores each change, so that the input survives
 * a restart or an app update. Call `clearDraft` after a save; `discardDraft` also resets the form.
 */
export function useFormDraft<Values extends FieldValues>(
  draftKey: string,
  { getValues, reset, subscribe }: Pick<UseFormReturn<Values>, 'getValues' | 'reset' | 'subscribe'>,
): { clearDraft: () => void; discardDraft: () => void } {
  const { readValue, writeValue, clearValue } = useStoredValue(`draft:${draftKey}`, draftSchema);

  useEffect(() => {
    const draft = readValue();
    if (draft) reset(mergeDraft(getValues(), draft), { keepDefaultValues: true });
    return subscribe({
      formState: { values: true },
      callback: ({ name, values }) => {
        // A reset has no field name, and must not store the draft again after clearDraft.
        if (name !== undefined) writeValue(values);
      },
    });
  }, [getValues, readValue, reset, subscribe, writeValue]);

  function discardDraft(): void {
    clearValue();
    reset();
  }

  return { clearDraft: clearValue, discardDraft };
}

/** Another app version may have written `draft`, so a field whose type has since changed keeps its default. */
function mergeDraft<Values extends FieldValues>(
  defaultValues: Values,
  draft: Record<string, unknown>,
): Values {
  const entries = Object.entries(draft).filter(([name, value]) =>
    hasCompatibleType(value, defaultValues[name]),
  );
  return { ...defaultValues, ...Object.fromEntries(entries) };
}

function hasCompatibleType(value: unknown, defaultValue: unknown): boolean {
  if (value === null || defaultValue === null || defaultValue === undefined) return true;
  return typeof value === typeof defaultValue && Array.isArray(value) === Array.isArray(defaultValue);
}
