import { useState, type ReactElement } from 'react';

import { Button, Sheet } from '@/ui';

import type { DateTimePickerProps } from './types/date-time-picker';

interface PickerSheetProps extends Pick<
  DateTimePickerProps,
  'isOpen' | 'title' | 'initialValue' | 'onConfirm' | 'onClose'
> {
  renderInput: (value: string, onChange: (value: string) => void) => ReactElement;
}

/** Holds the value of an inline date or time input as a draft until the user confirms it. */
export function PickerSheet({
  isOpen,
  title,
  initialValue,
  onConfirm,
  onClose,
  renderInput,
}: PickerSheetProps): ReactElement {
  const [draftValue, setDraftValue] = useState<string | null>(null);
  const value = draftValue ?? initialValue;

  function closeSheet(): void {
    setDraftValue(null);
    onClose();
  }

  function confirmValue(): void {
    onConfirm(value);
    closeSheet();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={title}
      isContentDraggable={false}
      footer={<Button label="Done" onPress={confirmValue} />}
    >
      {renderInput(value, setDraftValue)}
    </Sheet>
  );
}
