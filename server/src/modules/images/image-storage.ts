import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Injectable } from '@nestjs/common';
import { Config } from '../../platform/config.js';
import { AppError } from '../../platform/errors.js';
import type { EncodedImage } from './encode-image.js';
import { type ImageSize, imageSizeSchema } from './images.schemas.js';

@Injectable()
export class ImageStorage {
  constructor(private readonly config: Config) {}

  async writeImage(path: string, image: EncodedImage): Promise<void> {
    try {
      for (const size of imageSizeSchema.options) {
        const filePath = this.getFilePath(path, size);
        await mkdir(dirname(filePath), { recursive: true });
        await writeFile(filePath, image[size], { flush: true });
      }
    } catch (cause) {
      throw new AppError('storage_unavailable', 'UPLOAD_DIRECTORY is not writable', {}, { cause });
    }
  }

  async readImage(path: string, size: ImageSize): Promise<Buffer> {
    try {
      return await readFile(this.getFilePath(path, size));
    } catch (cause) {
      throw new AppError(
        'storage_unavailable',
        `UPLOAD_DIRECTORY has no readable file ${path}`,
        {},
        { cause },
      );
    }
  }

  async removeImage(path: string): Promise<void> {
    for (const size of imageSizeSchema.options) {
      await rm(this.getFilePath(path, size), { force: true });
    }
  }

  /** The first two characters of `path` name a subdirectory, which keeps directories small. */
  private getFilePath(path: string, size: ImageSize): string {
    return join(this.config.uploadDirectory, size, path.slice(0, 2), path);
  }
}
