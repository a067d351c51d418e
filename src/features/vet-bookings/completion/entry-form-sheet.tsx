import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn, useFormState } from 'react-hook-form';

import { Button, Sheet } from '@/ui';

export interface EntrySheetProps<Entry> {
  /** Undefined for a new entry. */
  entry: Entry | undefined;
  onSave: (entry: Entry) => void;
  onClose: () => void;
}

interface EntryFormSheetProps<Values extends FieldValues, Entry> extends EntrySheetProps<Entry> {
  title: string;
  form: UseFormReturn<Values, unknown, Entry>;
  children: ReactNode;
}

export function EntryFormSheet<Values extends FieldValues, Entry>({
  title,
  form,
  entry,
  onSave,
  onClose,
  children,
}: EntryFormSheetProps<Values, Entry>): ReactElement {
  const { isDirty } = useFormState({ control: form.control });
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={title}
      isDismissible={!isDirty}
      footer={
        <Button label={entry ? 'Save changes' : 'Add to summary'} onPress={form.handleSubmit(onSave)} />
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
    </Sheet>
  );
}
