import type { Router } from '../route-types';
import { registerAccountRoutes } from './accounts';
import { registerAuthRoutes } from './auth';
import { registerCityRoutes } from './cities';
import { registerPetRecordRoutes } from './pet-records';
import { registerPetRoutes } from './pets';
import { registerUploadRoutes } from './uploads';
import { registerVetProfileRoutes } from './vet-profiles';
import { registerVetRoutes } from './vets';

export type ResourceState = ReturnType<typeof registerRoutes>;

/** Each routes file returns the state that it owns, and takes the state that it reads. */
export function registerRoutes(router: Router) {
  registerCityRoutes(router);
  const accounts = registerAccountRoutes(router);
  const auth = registerAuthRoutes(router, accounts);
  const uploads = registerUploadRoutes(router);
  const vetProfiles = registerVetProfileRoutes(router);
  const vets = registerVetRoutes(router);
  const pets = registerPetRoutes(router);
  const petRecords = registerPetRecordRoutes(router, pets);

  return {
    accounts,
    auth,
    pets,
    petRecords,
    uploads,
    vetProfiles,
    vets,
  };
}
