import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';

import { limitPhotoSize } from '../photo-size';
import { PHOTO_JPEG_QUALITY, type LocalPhoto, type PhotoAdapter } from '../types/photos';

async function resizePhoto(sourceUri: string): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The picker may report a size of 0, so the size comes from the decoded image, after its EXIF rotation.
  const originalImage = await context.renderAsync();
  const resizedImage = await context.resize(limitPhotoSize(originalImage)).renderAsync();
  const { uri, width, height } = await resizedImage.saveAsync({
    format: SaveFormat.JPEG,
    compress: PHOTO_JPEG_QUALITY,
  });
  context.release();
  originalImage.release();
  resizedImage.release();
  return { uri, width, height };
}

/** Resizes sequentially, because a decoded 48-megapixel photo occupies about 190 MB. */
async function resizePickedPhotos(
  result: ImagePickerResult,
  onResizeStart: () => void,
): Promise<LocalPhoto[]> {
  if (result.canceled) return [];
  onResizeStart();
  const photos: LocalPhoto[] = [];
  for (const asset of result.assets) {
    photos.push(await resizePhoto(asset.uri));
  }
  return photos;
}

async function pickPhotos(selectionLimit: number, onResizeStart: () => void): Promise<LocalPhoto[]> {
  const result = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: selectionLimit > 1,
    selectionLimit,
  });
  return resizePickedPhotos(result, onResizeStart);
}

async function takePhoto(onResizeStart: () => void): Promise<LocalPhoto | null> {
  const [photo] = await resizePickedPhotos(await launchCameraAsync({ mediaTypes: 'images' }), onResizeStart);
  return photo ?? null;
}

function hasPhotoFile(uri: string): boolean {
  return new File(uri).exists;
}

async function uploadPhoto(
  request: Request,
  uri: string,
  onProgress?: (fraction: number) => void,
): Promise<Response> {
  const { body, status, headers } = await new File(uri).upload(request.url, {
    headers: Object.fromEntries(request.headers.entries()),
    signal: request.signal,
    // An iOS background session waits for connectivity instead of failing while the phone is offline.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
  });
  return new Response(body, { status, headers });
}

async function clearImageCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

export const nativePhotos: PhotoAdapter = {
  pickPhotos,
  takePhoto,
  hasPhotoFile,
  uploadPhoto,
  clearImageCache,
};
