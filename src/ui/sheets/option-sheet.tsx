import type { ReactElement } from 'react';

import { OptionList, type OptionListProps } from '../selection/option-list';
import { Sheet, type SheetStateProps } from './sheet';

type OptionSheetProps<Value> = SheetStateProps & OptionListProps<Value> & { title: string };

/** A single choice. Selecting an option calls `onClose`, then `onChange`. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectValue(selectedValue: Value): void {
    sheetProps.onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet {...sheetProps}>
      <OptionList options={options} value={value} onChange={selectValue} />
    </Sheet>
  );
}
