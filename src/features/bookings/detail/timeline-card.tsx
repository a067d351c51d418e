import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactElement } from 'react';

import type { Booking } from '@/core/queries/bookings';
import { AppIcon, AppText, Card, Row } from '@/ui';

import { listTimelineSteps } from './timeline-steps';

const ICON_PROPS_BY_STATE = {
  done: { icon: CheckCircleIcon, color: 'primary', weight: 'fill' },
  pending: { icon: ClockIcon, color: 'pending', weight: 'fill' },
  future: { icon: CircleIcon, color: 'iconMuted', weight: 'regular' },
  failed: { icon: XCircleIcon, color: 'danger', weight: 'fill' },
} as const;

export function TimelineCard({ booking, now }: { booking: Booking; now: Date }): ReactElement {
  return (
    <Card>
      {listTimelineSteps(booking, now).map(({ state, label, detail }) => (
        <Row key={label} gap="md" accessible>
          <AppIcon {...ICON_PROPS_BY_STATE[state]} size="lg" />
          <Row flex={1} gap="xs" justify="space-between" isWrapping>
            {state === 'future' ? (
              <AppText color="textMuted">{label}</AppText>
            ) : (
              <AppText variant="label">{label}</AppText>
            )}
            <AppText variant="caption" color="textMuted">
              {detail}
            </AppText>
          </Row>
        </Row>
      ))}
    </Card>
  );
}
