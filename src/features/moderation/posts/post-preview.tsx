import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import type { Post } from '@/core/queries/moderation';
import { removeHeadingMarkers } from '@/features/articles/article-body';
import { PhotoGrid } from '@/features/photos/photo-grid';
import { AppText, Button, Card, Column, Stars } from '@/ui';

import { formatPostOrigin } from './post-text';

const MAX_UNCOLLAPSED_LENGTH = 500;
const COLLAPSED_LINE_COUNT = 4;

export function PostPreview({ post }: { post: Post }): ReactElement {
  return (
    <Card variant="muted" padding="md" gap="sm">
      <Column gap="xs">
        <AppText variant="caption" color="textMuted">
          {formatPostOrigin(post)}
        </AppText>
        {post.stars !== null && <Stars value={post.stars} />}
        {post.title !== null && <AppText variant="subheading">{post.title}</AppText>}
        {post.body !== null && (
          <PostBody body={post.type === 'article' ? removeHeadingMarkers(post.body) : post.body} />
        )}
      </Column>
      {post.photoPaths.length > 0 && <PhotoGrid access="moderation" paths={post.photoPaths} />}
    </Card>
  );
}

function PostBody({ body }: { body: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [body]);
  if (body.length <= MAX_UNCOLLAPSED_LENGTH) return <AppText>{body}</AppText>;
  return (
    <>
      <AppText numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>{body}</AppText>
      <Button
        label={isExpanded ? 'Show less' : 'Read in full'}
        variant="text"
        size="small"
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </>
  );
}
