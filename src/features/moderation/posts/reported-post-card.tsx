import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import type { ReactElement } from 'react';

import { formatCount } from '@/core/format';
import type { ReportedPost } from '@/core/queries/moderation';
import { formatTimeAgo, useNow } from '@/core/time';
import { AppText, Badge, Button, ButtonRow, Card, Row } from '@/ui';

import { PostPreview } from './post-preview';
import { formatReasonCounts, postTypeLabels } from './post-text';

interface ReportedPostCardProps {
  item: ReportedPost;
  isDismissing: boolean;
  onDismiss: () => void;
  onHide: () => void;
}

export function ReportedPostCard({
  item,
  isDismissing,
  onDismiss,
  onHide,
}: ReportedPostCardProps): ReactElement {
  const now = useNow();
  return (
    <Card>
      <Row gap="sm" justify="space-between" isWrapping>
        <Row gap="sm" isWrapping>
          <Badge tone="neutral" label={postTypeLabels[item.post.type]} />
          <Badge tone="danger" label={formatCount(item.reportCount, 'report')} />
        </Row>
        <AppText variant="caption" color="textMuted">
          {formatTimeAgo(item.firstReportedAt, now)}
        </AppText>
      </Row>
      <PostPreview post={item.post} />
      <AppText variant="caption" color="textMuted">
        {formatReasonCounts(item.reasonCounts)}
      </AppText>
      <ButtonRow>
        <Button label="Keep" variant="outline" size="small" isLoading={isDismissing} onPress={onDismiss} />
        <Button label="Hide" icon={EyeSlashIcon} variant="dangerSoft" size="small" onPress={onHide} />
      </ButtonRow>
    </Card>
  );
}
