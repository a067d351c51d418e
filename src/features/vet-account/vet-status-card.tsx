import { router } from 'expo-router';
import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import { SealWarningIcon } from 'phosphor-react-native/src/icons/SealWarning';
import type { ReactElement } from 'react';

import { useVetProfile } from '@/core/queries/vet-profile';
import { useAccount } from '@/core/session';
import { formatTimeAgo, useNow } from '@/core/time';
import { AppText, Button, Card, Column, type IconComponent, IconTile, Row, type Tone } from '@/ui';

interface StatusHeadingProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  caption: string;
}

/** Renders nothing for a verified vet. */
export function VetStatusCard(): ReactElement | null {
  const { vetStatus } = useAccount();
  if (vetStatus === 'pending') return <PendingCard />;
  if (vetStatus === 'rejected') return <RejectedCard />;
  return null;
}

function PendingCard(): ReactElement {
  const { data: profile } = useVetProfile();
  const now = useNow();
  return (
    <Card>
      <StatusHeading
        icon={HourglassIcon}
        tone="warning"
        title="We're checking your licence"
        caption={profile ? `Sent ${formatTimeAgo(profile.submittedAt, now)}` : 'Sent for review'}
      />
      <AppText variant="bodySmall" color="textMuted">
        Once you are verified, you can take bookings, answer questions and publish. Meanwhile, set your hours
        and draft articles.
      </AppText>
    </Card>
  );
}

function RejectedCard(): ReactElement {
  const { data: profile } = useVetProfile();
  return (
    <Card>
      <StatusHeading
        icon={SealWarningIcon}
        tone="danger"
        title="We couldn't verify you"
        caption="Owners can't find or book you"
      />
      {profile?.rejectionReason && (
        <Card variant="muted" padding="md">
          <AppText variant="bodySmall">{profile.rejectionReason}</AppText>
        </Card>
      )}
      <Button label="Update and resubmit" size="small" onPress={() => router.navigate('/vet-profile/edit')} />
    </Card>
  );
}

function StatusHeading({ icon, tone, title, caption }: StatusHeadingProps): ReactElement {
  return (
    <Row gap="md">
      <IconTile icon={icon} tone={tone} />
      <Column flex={1}>
        <AppText variant="subheading" role="heading">
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      </Column>
    </Row>
  );
}
