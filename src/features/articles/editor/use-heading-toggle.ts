import { useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { toggleHeading } from '../article-body';
import type { ArticleFormValues } from './article-form';

export type SelectionProps = Pick<TextInputProps, 'selection' | 'onSelectionChange'>;

interface HeadingToggle {
  toggleHeadingAtCursor: () => void;
  bodySelectionProps: SelectionProps;
}

export function useHeadingToggle(form: UseFormReturn<ArticleFormValues>): HeadingToggle {
  const cursorIndexRef = useRef(0);
  // Replacing an input's text moves its cursor, so the selection is controlled from a toggle until it next changes.
  const [selection, setSelection] = useState<SelectionProps['selection']>();

  function toggleHeadingAtCursor(): void {
    const { body, cursorIndex } = toggleHeading(form.getValues('body'), cursorIndexRef.current);
    form.setValue('body', body, { shouldDirty: true });
    form.setFocus('body');
    cursorIndexRef.current = cursorIndex;
    setSelection({ start: cursorIndex, end: cursorIndex });
  }

  return {
    toggleHeadingAtCursor,
    bodySelectionProps: {
      selection,
      onSelectionChange: ({ nativeEvent }) => {
        cursorIndexRef.current = nativeEvent.selection.start;
        setSelection(undefined);
      },
    },
  };
}
