import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { type ImagePurpose, useUploadPhoto } from '@/core/queries/images';
import type { ApiMutation } from '@/core/queries/use-api-mutation';

import type { Photo } from './photo';

/** The fraction sent of each running upload, by the photo's URI. */
export type UploadProgress = Partial<Record<string, number>>;

/** Resolves to the photo's path on the server. */
type UploadPhoto = (photo: Photo, purpose: ImagePurpose) => Promise<string>;

/**
 * A write whose `mutationFn` first uploads picked photos, so that one pending state and one error cover both
 * steps. A retry sends only the photos that have not arrived.
 */
export function usePhotoMutation<Data, Variables>(
  mutationFn: (variables: Variables, uploadPhoto: UploadPhoto) => Promise<Data>,
): ApiMutation<Data, Variables> & { uploadProgress: UploadProgress } {
  const upload = useUploadPhoto();
  const pathsByUri = useRef(new Map<string, string>());
  const [uploadProgress, setUploadProgress] = useState<UploadProgress>({});

  async function uploadFile(uri: string, purpose: ImagePurpose): Promise<string> {
    const setFraction = (fraction: number | undefined): void =>
      setUploadProgress((progress) => ({ ...progress, [uri]: fraction }));

    setFraction(0);
    const { path } = await upload
      .mutateAsync({ uri, purpose, onProgress: setFraction })
      .finally(() => setFraction(undefined));
    pathsByUri.current.set(uri, path);
    return path;
  }

  async function uploadPhoto(photo: Photo, purpose: ImagePurpose): Promise<string> {
    if ('path' in photo) return photo.path;
    return pathsByUri.current.get(photo.uri) ?? uploadFile(photo.uri, purpose);
  }

  const mutation = useMutation({ mutationFn: (variables: Variables) => mutationFn(variables, uploadPhoto) });
  return { ...mutation, uploadProgress };
}
