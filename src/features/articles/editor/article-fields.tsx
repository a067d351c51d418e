import type { ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';

import { limits } from '@/core/api';
import { FormTextField } from '@/core/forms';
import { CategoryField } from '@/features/categories/category-field';
import { PhotoField } from '@/features/photos/photo-field';
import type { UploadProgress } from '@/features/photos/use-photo-mutation';

import type { ArticleFormValues } from './article-form';
import type { SelectionProps } from './use-heading-toggle';

interface ArticleFieldsProps {
  control: Control<ArticleFormValues>;
  uploadProgress: UploadProgress;
  bodySelectionProps: SelectionProps;
}

export function ArticleFields({
  control,
  uploadProgress,
  bodySelectionProps,
}: ArticleFieldsProps): ReactElement {
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="What will owners learn?"
        characterLimit={limits.CreateArticleRequest.title}
        returnKeyType="done"
      />
      <CategoryField control={control} name="category" />
      <FormTextField
        control={control}
        name="body"
        label="Text"
        placeholder="Write as you would explain it in a consultation."
        hint="Tap H to turn the current line into a heading."
        multiline
        minLineCount={8}
        scrollEnabled={false}
        characterLimit={limits.CreateArticleRequest.body}
        {...bodySelectionProps}
      />
      <Controller
        control={control}
        name="cover"
        render={({ field }) => (
          <PhotoField
            label="Cover (optional)"
            hint="Without a photo, we show the category's illustration."
            value={field.value}
            onChange={field.onChange}
            uploadProgress={uploadProgress}
          />
        )}
      />
    </>
  );
}
