import { MAX_PHOTO_EDGE_PX } from './types/photos';

interface PhotoSize {
  width: number;
  height: number;
}

/** Scales a size down to a long edge of `MAX_PHOTO_EDGE_PX`. A smaller size is returned unchanged. */
export function limitPhotoSize({ width, height }: PhotoSize): PhotoSize {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
