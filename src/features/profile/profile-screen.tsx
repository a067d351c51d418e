import type { ReactElement } from 'react';

import { useAccount } from '@/core/session';

import { OwnerProfileScreen } from './owner-profile-screen';
import { VetProfileScreen } from './vet-profile-screen';

export function ProfileScreen(): ReactElement {
  const { role } = useAccount();
  return role === 'vet' ? <VetProfileScreen /> : <OwnerProfileScreen />;
}
