import { router } from 'expo-router';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { SealWarningIcon } from 'phosphor-react-native/src/icons/SealWarning';
import type { ReactElement } from 'react';

import { joinDetails } from '@/core/format';
import type { Decision, Post } from '@/core/queries/moderation';
import { formatTimeAgo, useNow } from '@/core/time';
import { reportReasonLabels } from '@/features/reports/report-reasons';
import { AppText, BoldText, Button, Card, Column, type IconComponent, IconTile, Row, type Tone } from '@/ui';

import { PostPreview } from '../posts/post-preview';
import { postTypeLabels } from '../posts/post-text';
import { VetSummaryRow } from '../vets/vet-summary-row';

const ACTION_APPEARANCES: Record<Decision['action'], { outcome: string; icon: IconComponent; tone: Tone }> = {
  verify: { outcome: 'approved', icon: SealCheckIcon, tone: 'primary' },
  reject: { outcome: 'rejected', icon: SealWarningIcon, tone: 'danger' },
  revoke: { outcome: 'revoked', icon: SealWarningIcon, tone: 'danger' },
  hide: { outcome: 'hidden', icon: EyeSlashIcon, tone: 'danger' },
  dismiss: { outcome: 'kept', icon: CheckIcon, tone: 'neutral' },
  restore: { outcome: 'restored', icon: EyeIcon, tone: 'primary' },
};

interface DecisionCardProps {
  decision: Decision;
  restoringPostId: string | undefined;
  onRestore: (post: Post) => void;
}

export function DecisionCard({ decision, restoringPostId, onRestore }: DecisionCardProps): ReactElement {
  const { vet, post, postType, hideReason } = decision;
  const reason = hideReason ? reportReasonLabels[hideReason] : decision.rejectionReason;

  return (
    <Card onPress={vet ? () => router.navigate(`/moderation/vets/${vet.id}`) : undefined}>
      <DecisionHeading decision={decision} />
      {post && <PostPreview post={post} />}
      {vet && (
        <Card variant="muted" padding="md">
          <VetSummaryRow vet={vet} />
        </Card>
      )}
      {!post && !vet && (
        <AppText variant="bodySmall" color="textMuted">
          This {postType ?? 'account'} has since been removed.
        </AppText>
      )}
      {reason !== null && (
        <AppText variant="bodySmall" color="textMuted">
          <BoldText color="text">Reason:</BoldText> {reason}
        </AppText>
      )}
      {post && decision.canRestore && (
        <Button
          label="Restore"
          icon={EyeIcon}
          variant="outline"
          size="small"
          isLoading={restoringPostId === post.id}
          onPress={() => onRestore(post)}
        />
      )}
    </Card>
  );
}

function DecisionHeading({ decision }: { decision: Decision }): ReactElement {
  const now = useNow();
  const { outcome, icon, tone } = ACTION_APPEARANCES[decision.action];
  const targetName = decision.postType ? postTypeLabels[decision.postType] : 'Verification';

  return (
    <Row gap="md">
      <IconTile icon={icon} tone={tone} />
      <Column flex={1}>
        <AppText variant="subheading">{`${targetName} ${outcome}`}</AppText>
        <AppText variant="caption" color="textMuted">
          {joinDetails(`By ${decision.moderatorName}`, formatTimeAgo(decision.createdAt, now))}
        </AppText>
      </Column>
    </Row>
  );
}
