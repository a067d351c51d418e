import { zodResolver } from '@hookform/resolvers/zod';
import { TextHIcon } from 'phosphor-react-native/src/icons/TextH';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { WriteErrorBanner } from '@/core/components';
import { showFieldErrors, UnsavedChangesGuard, useFormDraft, useInvalidFormToast } from '@/core/forms';
import type { Article } from '@/core/queries/articles';
import { useAccount } from '@/core/session';
import { Banner, Column, FormScreen, goBack, IconButton, Row, StackHeader, useToast } from '@/ui';

import { ArticleFields } from './article-fields';
import {
  articleFormSchema,
  type ArticleFormValues,
  type EditableStatus,
  getDefaultValues,
} from './article-form';
import { PreviewButton } from './preview-button';
import { SaveButtons } from './save-buttons';
import { StoredDraftBanner } from './stored-draft-banner';
import { useHeadingToggle } from './use-heading-toggle';
import { useSaveArticle } from './use-save-article';

/** Edits `article`, or a new article without it. */
export function ArticleEditor({ article }: { article?: Article }): ReactElement {
  const canPublish = useAccount().vetStatus === 'verified';
  const form = useForm<ArticleFormValues>({
    resolver: zodResolver(articleFormSchema),
    defaultValues: getDefaultValues(article),
  });
  const { getDraftId, clearDraft } = useFormDraft(`article:${article?.id ?? 'new'}`, form);
  const [restoredDraftId] = useState(getDraftId);
  const saveMutation = useSaveArticle(article?.id);
  const { showToast } = useToast();
  const showInvalidFormToast = useInvalidFormToast();
  const { toggleHeadingAtCursor, bodySelectionProps } = useHeadingToggle(form);

  function saveArticle(values: ArticleFormValues, status: EditableStatus): void {
    if (status === 'published' && values.body === '') {
      form.setError('body', { message: 'Write some text before you publish.' }, { shouldFocus: true });
      return;
    }
    saveMutation.mutate(
      { ...values, status, draftId: getDraftId() },
      { onSuccess: handleSaved, onError: (error) => showFieldErrors(form, error) },
    );
  }

  function handleSaved({ status }: Article): void {
    clearDraft();
    showToast({ message: status === 'published' ? 'Article published' : 'Draft saved' });
    goBack('/articles');
  }

  return (
    <FormScreen
      header={
        <StackHeader
          title={article ? 'Edit article' : 'New article'}
          variant="close"
          fallbackHref="/articles"
          actions={<PreviewButton form={form} />}
        />
      }
      banner={<WriteErrorBanner error={saveMutation.error} />}
      footer={
        <Row gap="sm" align="flex-start">
          <IconButton icon={TextHIcon} iconWeight="bold" label="Heading" onPress={toggleHeadingAtCursor} />
          <Column flex={1}>
            <SaveButtons
              canPublish={canPublish}
              isPublished={article?.status === 'published'}
              pendingStatus={saveMutation.isPending ? saveMutation.variables.status : undefined}
              onSave={(status) =>
                form.handleSubmit((values) => saveArticle(values, status), showInvalidFormToast)()
              }
            />
          </Column>
        </Row>
      }
    >
      {!canPublish && (
        <Banner tone="info" message="Save drafts now, and publish once your licence is verified." />
      )}
      {restoredDraftId !== undefined && <StoredDraftBanner draftId={restoredDraftId} />}
      <ArticleFields
        control={form.control}
        uploadProgress={saveMutation.uploadProgress}
        bodySelectionProps={bodySelectionProps}
      />
      <UnsavedChangesGuard
        hasChanges={form.formState.isDirty}
        mutation={saveMutation}
        onDiscard={clearDraft}
      />
    </FormScreen>
  );
}
