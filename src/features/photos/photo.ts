import { z } from 'zod';

import { useImageSource, type ImageAccess, type ImageSize } from '@/core/queries/images';

/** An image on the server (`path`), or a picked file that is not uploaded yet (`uri`). */
export const photoSchema = z.union([z.object({ path: z.string() }), z.object({ uri: z.string() })]);
export type Photo = z.output<typeof photoSchema> & {
  /** Decides whether the image may be cached on disk. The default is `record`. */
  access?: ImageAccess;
};

/** Converts a record's optional image path to the value of a PhotoField. */
export function convertToPhoto(path: string | null | undefined): Photo | null {
  return path ? { path } : null;
}

export function getPhotoKey(photo: Photo): string {
  return 'path' in photo ? photo.path : photo.uri;
}

export function usePhotoSource(photo: Photo, size: ImageSize): ReturnType<typeof useImageSource> {
  const uploadedSource = useImageSource('path' in photo ? photo.path : null, size, photo.access ?? 'record');
  return 'path' in photo ? uploadedSource : { source: { uri: photo.uri }, cachePolicy: 'none' };
}
