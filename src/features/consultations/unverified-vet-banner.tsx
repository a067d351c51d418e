import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactElement } from 'react';

import { useAccount } from '@/core/session';
import { Banner } from '@/ui';

const MESSAGES_BY_VET_STATUS = {
  pending: "We're checking your licence, and will tell you when it's done.",
  rejected: 'Update and resubmit your details from your profile.',
};

/** Renders nothing for an owner or a verified vet. */
export function UnverifiedVetBanner(): ReactElement | null {
  const { vetStatus } = useAccount();
  if (vetStatus === null || vetStatus === 'verified') return null;
  return (
    <Banner
      tone="warning"
      icon={LockSimpleIcon}
      lead="Only verified vets can answer."
      message={MESSAGES_BY_VET_STATUS[vetStatus]}
    />
  );
}
