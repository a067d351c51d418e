import { randomUUID } from 'expo-crypto';
import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { useCreatePetPhoto } from '@/core/queries/pet-photos';
import { usePhotoMutation } from '@/features/photos/use-photo-mutation';
import { useToast } from '@/ui';

interface QueuedPhoto {
  /** Stays the same across retries, so that a lost response cannot duplicate the photo. */
  id: string;
  uri: string;
}

export interface PhotoQueue {
  queuedCount: number;
  /** The fraction sent of the photo that is uploading. */
  uploadFraction: number;
  upload: { error: Error | null; isPending: boolean; isSuccess: boolean };
  addPhotos: (uris: string[]) => void;
  retryUploads: () => void;
  discardPhotos: () => void;
}

/** Adds picked photos to the pet's gallery in order. After a failure the remaining photos stay queued. */
export function usePhotoQueue(petId: string): PhotoQueue {
  const { showToast } = useToast();
  const navigation = useNavigation();
  const createPhoto = useCreatePetPhoto(petId);
  const [queuedPhotos, setQueuedPhotos] = useState<QueuedPhoto[]>([]);

  const upload = usePhotoMutation(async (photos: QueuedPhoto[], uploadPhoto) => {
    for (const [index, { id, uri }] of photos.entries()) {
      setQueuedPhotos(photos.slice(index));
      await createPhoto.mutateAsync({ id, path: await uploadPhoto({ uri }, 'pet') });
    }
    setQueuedPhotos([]);
    showToast({ message: photos.length === 1 ? 'Photo added' : `${photos.length} photos added` });
  });

  // The screen's footer shows a failure. Once the screen has been left, a toast does.
  function uploadPhotos(photos: QueuedPhoto[]): void {
    upload.mutateAsync(photos).catch(() => {
      if (!navigation.isFocused()) {
        showToast({ tone: 'error', message: 'Not all of your photos were added.' });
      }
    });
  }

  const currentUri = queuedPhotos[0]?.uri ?? '';
  return {
    queuedCount: queuedPhotos.length,
    uploadFraction: upload.uploadProgress[currentUri] ?? 1,
    upload,
    addPhotos: (uris) => uploadPhotos(uris.map((uri) => ({ id: randomUUID(), uri }))),
    retryUploads: () => uploadPhotos(queuedPhotos),
    discardPhotos: () => setQueuedPhotos([]),
  };
}
