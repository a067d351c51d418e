import type { SaveVetProfileRequest, VetProfile } from './vets.schemas.js';

/** True for a resubmission after a rejection, and for a change to anything that a moderator checks. */
export function requiresNewVerification(profile: VetProfile, request: SaveVetProfileRequest): boolean {
  return (
    profile.status === 'rejected' ||
    profile.name !== (request.name ?? profile.name) ||
    profile.licenceNo !== request.licenceNo ||
    profile.licencePhotoPath !== request.licencePhotoPath
  );
}
