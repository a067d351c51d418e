import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { appVersion } from '@/core/storage/app-version';
import { useStoredValue } from '@/core/storage/use-stored-value';

const draftSchema = z.object({
  appVersion: z.literal(appVersion),
  values: z.record(z.string(), z.unknown()),
});

/**
 * Restores the form from the draft stored under `draftKey`, and stores each change, so that the input survives
 * a restart. Call `clearDraft` after a successful save; `discardDraft` also resets the form.
 */
export function useFormDraft<Values extends FieldValues>(
  draftKey: string,
  { getValues, reset, subscribe }: Pick<UseFormReturn<Values>, 'getValues' | 'reset' | 'subscribe'>,
): { clearDraft: () => void; discardDraft: () => void } {
  const { readValue, writeValue, clearValue } = useStoredValue(`draft:${draftKey}`, draftSchema);

  useEffect(() => {
    const draft = readValue();
    if (draft) reset({ ...getValues(), ...draft.values }, { keepDefaultValues: true });
    return subscribe({
      formState: { values: true },
      callback: ({ name, values }) => {
        // A reset has no field name, and must not store the draft again after clearDraft.
        if (name !== undefined) writeValue({ appVersion, values });
      },
    });
  }, [getValues, readValue, reset, subscribe, writeValue]);

  function discardDraft(): void {
    clearValue();
    reset();
  }

  return { clearDraft: clearValue, discardDraft };
}
