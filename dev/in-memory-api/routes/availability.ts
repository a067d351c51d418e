import type { Schemas } from '@/core/api';

import type { Router } from '../route-types';

export function registerAvailabilityRoutes(router: Router): Schemas['Availability'] {
  const availability: Schemas['Availability'] = { rules: [] };

  router.get('/me/availability', () => availability);

  router.put('/me/availability', ({ body }) => Object.assign(availability, body));

  return availability;
}
