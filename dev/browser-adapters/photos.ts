import { limitPhotoSize } from '@/core/device/photo-size';
import { PHOTO_JPEG_QUALITY, type LocalPhoto, type PhotoAdapter } from '@/core/device/types/photos';

/** An object URL is valid only in the page that created it. */
const photoUris = new Set<string>();

function chooseImageFiles(isMultiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = isMultiple;
    input.hidden = true;

    function resolveSelection(): void {
      input.remove();
      resolve(Array.from(input.files ?? []));
    }
    input.onchange = resolveSelection;
    input.oncancel = resolveSelection;
    document.body.append(input);
    input.click();
  });
}

async function resizePhoto(file: File): Promise<LocalPhoto> {
  const bitmap = await createImageBitmap(file);
  const { width, height } = limitPhotoSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
  const uri = URL.createObjectURL(jpeg);
  photoUris.add(uri);
  return { uri, width, height };
}

async function pickPhotos(selectionLimit: number, onResizeStart: () => void): Promise<LocalPhoto[]> {
  const files = await chooseImageFiles(selectionLimit > 1);
  if (files.length > 0) onResizeStart();
  return Promise.all(files.slice(0, selectionLimit).map(resizePhoto));
}

export const browserPhotos: PhotoAdapter = {
  pickPhotos,
  takePhoto: async (onResizeStart) => {
    const [photo] = await pickPhotos(1, onResizeStart);
    return photo ?? null;
  },
  hasPhotoFile: (uri) => photoUris.has(uri),
  uploadPhoto: async (request, uri, onProgress) => {
    const photoResponse = await fetch(uri);
    const response = await fetch(request, { body: await photoResponse.blob() });
    // The Fetch API has no upload progress events.
    onProgress?.(1);
    return response;
  },
  // A page cannot clear the browser's HTTP cache.
  clearImageCache: async () => {},
};
