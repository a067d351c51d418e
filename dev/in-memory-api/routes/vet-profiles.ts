import type { Account } from '@/core/api';
import type { VetProfile } from '@/core/queries/vet-profile';

import type { Router } from '../route-types';
import { buildVet } from './vets';

export function buildVetProfile(account: Account, overrides: Partial<VetProfile> = {}): VetProfile {
  return {
    ...buildVet({ id: account.id, name: account.name }),
    status: account.vetStatus ?? 'pending',
    rejectionReason: null,
    submittedAt: account.createdAt,
    licenceNo: 'VR 7041200',
    licencePhotoPath: 'licence.jpg',
    ...overrides,
  };
}

export function registerVetProfileRoutes(router: Router): VetProfile[] {
  const profiles: VetProfile[] = [];

  /** A vet gets the default profile unless the test has stored one. */
  function getOrCreateProfile(account: Account): VetProfile {
    const profile = profiles.find(({ id }) => id === account.id) ?? buildVetProfile(account);
    if (!profiles.includes(profile)) profiles.push(profile);
    return profile;
  }

  router.get('/me/vet-profile', ({ account }) => getOrCreateProfile(account));

  router.put('/me/vet-profile', ({ account, body }) => {
    const profile = getOrCreateProfile(account);
    const isStillVerified =
      profile.status === 'verified' &&
      (['name', 'licenceNo', 'licencePhotoPath'] as const).every((field) => body[field] === profile[field]);
    Object.assign(profile, body, { status: isStillVerified ? 'verified' : 'pending', rejectionReason: null });
    Object.assign(account, { name: profile.name, vetStatus: profile.status });
    return profile;
  });

  router.put('/me/vet-profile/auto-accept', ({ account, body }) =>
    Object.assign(getOrCreateProfile(account), { isAutoAcceptEnabled: body.isEnabled }),
  );

  return profiles;
}
