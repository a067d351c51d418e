import type { ImageProps, ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { MissingPhotoError, readData, type Schemas } from '@/core/api';
import { sendWithTimeout } from '@/core/api/transport';
import { useAdapters } from '@/core/device/adapters';
import { useApi } from '@/core/services';
import { useAuthorizationHeaders, useOptionalAccount } from '@/core/session';

import { type ApiMutation, useApiMutation } from './use-api-mutation';

export type ImagePurpose = Schemas['ImagePurpose'];
export type ImageSize = 'thumbnail' | 'full';

/** `record` is a pet's or a prescription's photo. `moderation` is a licence photo or a reported post's photo. */
export type ImageAccess = 'public' | 'record' | 'moderation';

interface PhotoUpload {
  uri: string;
  purpose: ImagePurpose;
  onProgress?: (fraction: number) => void;
}

interface ImageSourceProps {
  source: ImageSource | null;
  cachePolicy: ImageProps['cachePolicy'];
}

/** Returns the props that make an Image, an avatar or a cover show the uploaded image at `path`. */
export function useImageSource(
  path: string | null | undefined,
  size: ImageSize,
  access: ImageAccess,
): ImageSourceProps {
  const { apiUrl } = useAdapters();
  const headers = useAuthorizationHeaders();
  const account = useOptionalAccount();
  const source = useMemo(
    () => (path ? { uri: `${apiUrl}/images/${path}?size=${size}`, headers } : null),
    [apiUrl, headers, path, size],
  );

  // An owner reads only their own records. Another account's private image must never reach the disk.
  const canCacheOnDisk = access === 'public' || (access === 'record' && account?.role === 'owner');
  return { source, cachePolicy: canCacheOnDisk ? 'memory-disk' : 'memory' };
}

export function useUploadPhoto(): ApiMutation<Schemas['Upload'], PhotoUpload> {
  const api = useApi();
  const { photos } = useAdapters();

  function sendPhoto(request: Request, { uri, onProgress }: PhotoUpload): Promise<Response> {
    return sendWithTimeout(request, (timedRequest, restartTimeout) =>
      photos.uploadPhoto(timedRequest, uri, (fraction) => {
        restartTimeout();
        onProgress?.(fraction);
      }),
    );
  }

  return useApiMutation({
    mutationFn: (upload) => {
      if (!photos.hasPhotoFile(upload.uri)) throw new MissingPhotoError(`${upload.uri} does not exist`);
      return readData(
        api.POST('/uploads', {
          params: { query: { purpose: upload.purpose } },
          headers: { 'Content-Type': 'image/jpeg' },
          // The adapter replaces this body with the file's bytes.
          body: upload.uri,
          fetch: (request) => sendPhoto(request, upload),
        }),
      );
    },
    invalidatedKeys: [],
  });
}
