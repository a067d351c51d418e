import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { isUnavailableError } from '@/core/api';
import { OfflineBanner, QueryView } from '@/core/components';
import { type Article, useArticle } from '@/core/queries/articles';
import { useAccount } from '@/core/session';
import { useMarkSubjectRead } from '@/features/notifications/use-mark-subject-read';
import { convertToPhoto } from '@/features/photos/photo';
import { HiddenPostBanner } from '@/features/reports/hidden-post-banner';
import { PostMenu } from '@/features/reports/post-menu';
import { AppText, Banner, Button, Card, Column, Divider, goBack, Screen, StackHeader } from '@/ui';

import { formatArticleDetails } from '../article-details';
import { OwnArticleMenu } from '../own-article-menu';
import { VetByline } from '../vet-byline';
import { ArticleContent } from './article-content';
import { ArticleSkeleton } from './article-skeleton';

export function ArticleScreen({ articleId }: { articleId: string }): ReactElement {
  const query = useArticle(articleId);
  const article = isUnavailableError(query.error) ? undefined : query.data;
  useMarkSubjectRead(articleId);

  return (
    <Screen
      header={<StackHeader fallbackHref="/articles" actions={article && <ArticleMenu article={article} />} />}
      banner={<OfflineBanner query={query} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<ArticleSkeleton />}>
        {(loadedArticle) => <ArticleSections article={loadedArticle} />}
      </QueryView>
    </Screen>
  );
}

function ArticleSections({ article }: { article: Article }): ReactElement {
  return (
    <>
      {article.status === 'hidden' && <HiddenPostBanner />}
      {article.status === 'draft' && <Banner tone="info" lead="Draft." message="Only you can see it." />}
      <ArticleContent
        {...article}
        cover={convertToPhoto(article.coverPath)}
        byline={
          <>
            <VetByline vet={article.vet} caption={formatArticleDetails(article)} />
            <Divider />
          </>
        }
      />
      <AdviceCard />
    </>
  );
}

function AdviceCard(): ReactElement | null {
  if (useAccount().role !== 'owner') return null;
  return (
    <Card>
      <Column gap="xs">
        <AppText variant="subheading">Not sure what applies to your pet?</AppText>
        <AppText variant="bodySmall" color="textMuted">
          Articles give general advice and cannot replace an examination. Asking a vet is free.
        </AppText>
      </Column>
      <Button
        label="Ask a vet"
        variant="soft"
        size="small"
        onPress={() => router.navigate('/questions/new')}
      />
    </Card>
  );
}

function ArticleMenu({ article }: { article: Article }): ReactElement {
  const closeReader = (): void => goBack('/articles');
  if (useAccount().id === article.vet.id) return <OwnArticleMenu article={article} onDeleted={closeReader} />;
  return (
    <PostMenu
      targetType="article"
      targetId={article.id}
      authorName={article.vet.name}
      variant="muted"
      onBlocked={closeReader}
    />
  );
}
