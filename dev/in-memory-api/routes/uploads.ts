import { randomUUID } from 'expo-crypto';

import { RouteError } from '../route-error';
import type { Router } from '../route-types';

interface StoredUpload {
  path: string;
  purpose: string;
  uploaderId: string;
}

export function registerUploadRoutes(router: Router): StoredUpload[] {
  const uploads: StoredUpload[] = [];

  router.post('/uploads', ({ account, query }) => {
    const path = `${randomUUID()}.jpg`;
    uploads.push({ path, purpose: query.purpose, uploaderId: account.id });
    return { path };
  });

  // Uploads keep no bytes, so the response has no body.
  router.get('/images/{path}', ({ params }) => {
    if (!uploads.some(({ path }) => path === params.path)) throw new RouteError(404, 'not_found');
  });

  return uploads;
}
