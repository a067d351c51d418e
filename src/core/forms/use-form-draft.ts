import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { useStoredValue } from '@/core/storage/use-stored-value';

const draftSchema = z.object({ id: z.string(), values: z.record(z.string(), z.unknown()) });

interface FormDraft {
  /** The `id` to send in the create request, so that a retry after a restart cannot duplicate the record. */
  getDraftId: () => string | undefined;
  /** Makes the next save create another record. */
  renewDraftId: () => void;
  /** Call it after a save. */
  clearDraft: () => void;
  /** Clears the draft and resets the form. */
  discardDraft: () => void;
}

/**
 * Restores the form from the draft stored under `draftKey`, and stores each change, so that the input survives
 * a restart or an app update.
 */
export function useFormDraft<Values extends FieldValues>(
  draftKey: string,
  { getValues, reset, subscribe }: Pick<UseFormReturn<Values>, 'getValues' | 'reset' | 'subscribe'>,
): FormDraft {
  const { readValue, writeValue, clearValue } = useStoredValue(`draft:${draftKey}`, draftSchema);

  useEffect(() => {
    const draft = readValue();
    if (draft) reset(mergeDraft(getValues(), draft.values), { keepDefaultValues: true });
    return subscribe({
      formState: { values: true },
      callback: ({ name, values }) => {
        // A reset has no field name, and must not store the draft again after clearDraft.
        if (name !== undefined) writeValue({ id: readValue()?.id ?? randomUUID(), values });
      },
    });
  }, [getValues, readValue, reset, subscribe, writeValue]);

  function discardDraft(): void {
    clearValue();
    reset();
  }

  return {
    getDraftId: () => readValue()?.id,
    renewDraftId: () => writeValue({ id: randomUUID(), values: getValues() }),
    clearDraft: clearValue,
    discardDraft,
  };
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
