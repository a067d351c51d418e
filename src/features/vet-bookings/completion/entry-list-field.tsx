import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { type ComponentType, type ReactElement, useState } from 'react';

import type { EntryRowProps } from '@/features/visit-summaries/entry-rows';
import { Field, IconButton, ListRow, RowGroup } from '@/ui';

import type { EntrySheetProps } from './entry-form-sheet';

interface EntryListFieldProps<Entry> {
  label: string;
  /** Singular, as in "Add a vaccination". */
  entryName: string;
  entries: Entry[];
  maxCount: number;
  onChange: (entries: Entry[]) => void;
  rowComponent: ComponentType<EntryRowProps<Entry>>;
  renderSheet: (sheetProps: EntrySheetProps<Entry>) => ReactElement;
}

/** A list of a summary's vaccinations or prescriptions. Each is added and edited in a sheet. */
export function EntryListField<Entry>({
  label,
  entryName,
  entries,
  maxCount,
  onChange,
  rowComponent: EntryRow,
  renderSheet,
}: EntryListFieldProps<Entry>): ReactElement {
  // A new entry has the index entries.length.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const closeSheet = (): void => setEditedIndex(null);

  function saveEntry(index: number, entry: Entry): void {
    onChange([...entries.slice(0, index), entry, ...entries.slice(index + 1)]);
    closeSheet();
  }

  function removeEntry(index: number): void {
    onChange(entries.filter((_entry, otherIndex) => otherIndex !== index));
  }

  return (
    <>
      <Field label={label}>
        <RowGroup>
          {entries.map((entry, index) => (
            <EntryRow
              key={index}
              entry={entry}
              onPress={() => setEditedIndex(index)}
              trailing={
                <IconButton
                  icon={XIcon}
                  label={`Remove ${entryName} ${index + 1}`}
                  variant="plain"
                  onPress={() => removeEntry(index)}
                />
              }
            />
          ))}
          {entries.length < maxCount && (
            <ListRow
              icon={PlusIcon}
              title={`Add a ${entryName}`}
              titleColor="primary"
              hasChevron={false}
              onPress={() => setEditedIndex(entries.length)}
            />
          )}
        </RowGroup>
      </Field>
      {editedIndex !== null &&
        renderSheet({
          entry: entries[editedIndex],
          onSave: (entry) => saveEntry(editedIndex, entry),
          onClose: closeSheet,
        })}
    </>
  );
}
