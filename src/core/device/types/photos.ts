export const MAX_PHOTO_EDGE_PX = 1600;
export const PHOTO_JPEG_QUALITY = 0.8;

/** A JPEG file on the device whose long edge is at most `MAX_PHOTO_EDGE_PX`. */
export interface LocalPhoto {
  uri: string;
  width: number;
  height: number;
}

export interface PhotoAdapter {
  /** Resolves to an empty array, without calling `onResizeStart`, when the user cancels. */
  pickPhotos: (selectionLimit: number, onResizeStart: () => void) => Promise<LocalPhoto[]>;
  /** Requires the camera permission. Resolves to null when the user cancels. */
  takePhoto: (onResizeStart: () => void) => Promise<LocalPhoto | null>;
  /** A picked photo is a cache file, so a draft can outlive it. On iOS, an app update also changes its path. */
  hasPhotoFile: (uri: string) => boolean;
  /**
   * Sends the POST `request` with the file at `uri` as the body, and reports the fraction of bytes
   * sent, from 0 to 1.
   */
  uploadPhoto: (request: Request, uri: string, onProgress?: (fraction: number) => void) => Promise<Response>;
  /** Removes every downloaded image from the memory and disk caches. */
  clearImageCache: () => Promise<void>;
}
