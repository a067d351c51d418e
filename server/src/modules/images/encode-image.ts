import sharp from 'sharp';
import { AppError } from '../../platform/errors.js';
import type { ImageSize } from './images.schemas.js';

const LONG_EDGE_PIXELS: Record<ImageSize, number> = { full: 1600, thumbnail: 400 };
const JPEG_QUALITY = 80;
const MAX_INPUT_PIXEL_COUNT = 50_000_000;

// sharp detects the format from the bytes, so it would otherwise render an SVG sent as image/jpeg.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
// No upload is decoded twice, so the operation cache would only hold memory.
sharp.cache(false);

export type EncodedImage = Record<ImageSize, Buffer>;

/** Returns upright JPEGs without metadata. */
export async function encodeImage(bytes: Buffer): Promise<EncodedImage> {
  try {
    const full = await encodeJpeg(bytes, LONG_EDGE_PIXELS.full);
    return { full, thumbnail: await encodeJpeg(full, LONG_EDGE_PIXELS.thumbnail) };
  } catch {
    const message = `The body is not a complete JPEG, PNG or WebP image of at most ${MAX_INPUT_PIXEL_COUNT} pixels`;
    throw new AppError('image_invalid', message);
  }
}

function encodeJpeg(bytes: Buffer, longEdgePixels: number): Promise<Buffer> {
  return sharp(bytes, { limitInputPixels: MAX_INPUT_PIXEL_COUNT, autoOrient: true })
    .resize(longEdgePixels, longEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}
