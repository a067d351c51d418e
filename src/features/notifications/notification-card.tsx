import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '@/core/format';
import type { InboxNotification } from '@/core/queries/notifications';
import { formatTimeAgo } from '@/core/time';
import { AppText, Card, colors, Column, IconTile, radii, Row, spacing } from '@/ui';

import { getKindProperties } from './notification-kinds';

interface NotificationCardProps {
  notification: InboxNotification;
  now: Date;
  onPress: () => void;
}

export function NotificationCard({ notification, now, onPress }: NotificationCardProps): ReactElement {
  const { kind, title, body, isRead, createdAt } = notification;
  const { icon, tone } = getKindProperties(kind);
  const timeAgo = formatTimeAgo(createdAt, now);
  return (
    <Card label={joinDetails(!isRead && 'New', title, body, timeAgo)} onPress={onPress}>
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} tone={tone} />
        <Column flex={1} gap="xxs">
          <AppText variant="subheading">{title}</AppText>
          <AppText variant="bodySmall" color={isRead ? 'textMuted' : 'text'}>
            {body}
          </AppText>
          <AppText variant="footnote" color="textMuted">
            {timeAgo}
          </AppText>
        </Column>
        {!isRead && <View style={styles.unreadDot} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  unreadDot: {
    width: spacing.sm,
    height: spacing.sm,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.unread,
  },
});
