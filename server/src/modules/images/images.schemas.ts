import { z } from 'zod';

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
export const IMAGE_MEDIA_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

const imagePurposeSchema = z
  .enum(['licence', 'profile', 'pet', 'prescription', 'question', 'cover'])
  .meta({ id: 'ImagePurpose' });
export type ImagePurpose = z.output<typeof imagePurposeSchema>;

export const imageSizeSchema = z.enum(['full', 'thumbnail']).meta({ id: 'ImageSize' });
export type ImageSize = z.output<typeof imageSizeSchema>;

export const imagePathSchema = z.string().regex(/^[0-9a-f-]{36}\.jpg$/, 'must be a path from POST /uploads');

export const imageQuerySchema = z.object({ size: imageSizeSchema.default('full') });
export type ImageQuery = z.output<typeof imageQuerySchema>;

export const uploadQuerySchema = z.object({ purpose: imagePurposeSchema });
export type UploadQuery = z.output<typeof uploadQuerySchema>;

export const uploadSchema = z.object({ path: z.string() }).meta({ id: 'Upload' });
export type Upload = z.input<typeof uploadSchema>;
