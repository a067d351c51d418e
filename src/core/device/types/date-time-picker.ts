/** A `date` value has the format `YYYY-MM-DD`, and a `time` value has the format `HH:mm`. */
export type DateTimePickerMode = 'date' | 'time';

export interface DateTimePickerProps {
  isOpen: boolean;
  mode: DateTimePickerMode;
  title: string;
  /** The value that is selected when the picker opens. */
  initialValue: string;
  /** Inclusive lower bound in `date` mode. */
  minimumDate?: string;
  /** Inclusive upper bound in `date` mode. */
  maximumDate?: string;
  onConfirm: (value: string) => void;
  /** Called after a confirmation and after a cancellation. */
  onClose: () => void;
}
