import type { ReactElement } from 'react';

import { useOwnArticles } from '@/core/queries/articles';
import { Banner } from '@/ui';

/** Warns that a save whose response was lost has already created an article from the restored draft. */
export function StoredDraftBanner({ draftId }: { draftId: string }): ReactElement | null {
  const { data: articles = [] } = useOwnArticles();
  if (!articles.some((article) => article.id === draftId)) return null;
  return (
    <Banner
      tone="info"
      lead="This article was saved after all."
      message="Saving again updates it. To start a new one, close this screen first."
    />
  );
}
