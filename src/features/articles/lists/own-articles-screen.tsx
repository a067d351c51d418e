import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PagedListScreen } from '@/core/components';
import { type Article, useOwnArticles } from '@/core/queries/articles';
import { useAccount } from '@/core/session';
import { formatDate, getCalendarDate } from '@/core/time';
import { AppText, Badge, Banner, Button, Column, EmptyState, Row, spacing, TabHeader } from '@/ui';

import { OwnArticleMenu } from '../own-article-menu';
import { ArticleRow } from './article-row';
import { ArticlesSkeleton } from './articles-skeleton';

const STATUS_BADGES = {
  draft: { label: 'Draft', tone: 'warning' },
  published: { label: 'Published', tone: 'primary' },
  hidden: { label: 'Hidden', tone: 'danger' },
} as const;

export function OwnArticlesScreen({ listSelector }: { listSelector: ReactNode }): ReactElement {
  const query = useOwnArticles();
  const isVerified = useAccount().vetStatus === 'verified';
  const hasPublishedArticle = query.data?.some((article) => article.status === 'published');
  return (
    <PagedListScreen
      isTab
      query={query}
      header={
        <TabHeader
          title="Articles"
          subtitle="Share what you know"
          actions={<Button label="Write" icon={PlusIcon} size="small" onPress={openEditor} />}
        />
      }
      listHeader={
        <>
          {listSelector}
          {!isVerified && hasPublishedArticle && (
            <Banner tone="warning" message="Owners can't see your articles until your licence is verified." />
          )}
        </>
      }
      renderItem={(article) => (
        <Column style={styles.row}>
          <ArticleRow article={article} footer={<StatusLine article={article} />} />
        </Column>
      )}
      getItemKey={(article) => article.id}
      skeleton={<ArticlesSkeleton rowCount={4} />}
      empty={
        <EmptyState
          artwork="articles"
          title="Write your first article"
          message="Owners see your articles on Home and on your profile."
          action={{ label: 'Write an article', icon: PlusIcon, onPress: openEditor }}
        />
      }
    />
  );
}

function StatusLine({ article }: { article: Article }): ReactElement {
  return (
    <Row style={styles.statusLine}>
      <Row gap="sm" flex={1}>
        <Badge {...STATUS_BADGES[article.status]} />
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {formatDate(getCalendarDate(article.updatedAt), 'dayMonth')}
        </AppText>
      </Row>
      <OwnArticleMenu key={article.id} article={article} variant="plain" />
    </Row>
  );
}

function openEditor(): void {
  router.navigate('/articles/new');
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
  // The margins absorb the empty part of the menu button's touch target.
  statusLine: { marginTop: -spacing.xs, marginBottom: -spacing.sm, marginRight: -spacing.md },
});
