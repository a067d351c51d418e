import { randomUUID } from 'expo-crypto';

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

  return uploads;
}
