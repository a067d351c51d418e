import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { type ReactElement, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useInvalidFormToast } from '@/core/forms';
import { IconButton, Sheet, useSheetState } from '@/ui';

import { ArticleContent } from '../reader/article-content';
import type { ArticleFormValues } from './article-form';

/** Validates the form, then shows the article as readers will see it. */
export function PreviewButton({ form }: { form: UseFormReturn<ArticleFormValues> }): ReactElement {
  const sheet = useSheetState();
  const [previewValues, setPreviewValues] = useState<ArticleFormValues>();
  const showInvalidFormToast = useInvalidFormToast();

  function openPreview(values: ArticleFormValues): void {
    setPreviewValues(values);
    sheet.open();
  }

  return (
    <>
      <IconButton
        icon={EyeIcon}
        label="Preview"
        onPress={form.handleSubmit(openPreview, showInvalidFormToast)}
      />
      <Sheet {...sheet.props} title="Preview">
        {previewValues && <ArticleContent {...previewValues} />}
      </Sheet>
    </>
  );
}
