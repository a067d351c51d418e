import { existsSync, readdirSync } from 'node:fs';
import sharp from 'sharp';
import { type ApiClient, getSuccessBody } from './api-client.js';
import type { TestServer } from './test-server.js';

export function createTestImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } }).jpeg();
}

/** Returns the uploaded image's path. */
export async function uploadTestImage(client: ApiClient, purpose: string): Promise<string> {
  const upload = await getSuccessBody(
    client.post(`/uploads?purpose=${purpose}`, await createTestImage().toBuffer()),
  );
  return upload.path;
}

export function listStoredFiles({ config }: TestServer) {
  if (!existsSync(config.uploadDirectory)) {
    return [];
  }
  return readdirSync(config.uploadDirectory, { recursive: true, encoding: 'utf8' }).filter((path) =>
    path.endsWith('.jpg'),
  );
}

export async function getImageStatus(client: ApiClient, path: string) {
  const response = await client.get(`/images/${path}`);
  return response.status;
}
