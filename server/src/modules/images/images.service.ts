import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { addMilliseconds, Clock, DAY_MS } from '../../platform/clock.js';
import { Database, type Transaction } from '../../platform/database/database.js';
import { AppError, createNotFoundError } from '../../platform/errors.js';
import { type EncodedImage, encodeImage } from './encode-image.js';
import { ImageStorage } from './image-storage.js';
import { type ImageReference, ImagesRepository } from './images.repository.js';
import type { ImagePurpose, ImageSize, Upload } from './images.schemas.js';

const UNATTACHED_IMAGE_LIFETIME_MS = DAY_MS;
export const MAX_UNATTACHED_IMAGE_COUNT = 100;

interface ImageReplacement extends Omit<ImageReference, 'path'> {
  oldPath: string | null;
  newPath: string | null;
}

@Injectable()
export class ImagesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly repository: ImagesRepository,
    private readonly storage: ImageStorage,
  ) {}

  async uploadImage(uploaderId: string, purpose: ImagePurpose, bytes: Buffer): Promise<Upload> {
    const unattachedCount = await this.repository.countUnattachedImages(this.database, uploaderId);
    if (unattachedCount >= MAX_UNATTACHED_IMAGE_COUNT) {
      throw new AppError(
        'upload_limit_reached',
        `The account has ${MAX_UNATTACHED_IMAGE_COUNT} unattached uploads`,
      );
    }
    const image = await encodeImage(bytes);
    const path = `${randomUUID()}.jpg`;
    // The row precedes the files, so the purge finds the files of an interrupted upload.
    await this.repository.insertImage(this.database, { path, uploaderId, purpose }, this.clock.now());
    await this.writeFiles(path, image);
    return { path };
  }

  /** Performs no access check. */
  readImage(path: string, size: ImageSize): Promise<Buffer> {
    return this.storage.readImage(path, size);
  }

  /** A path can be attached only by its uploader, once, for the purpose that it was uploaded with. */
  async attachImage(transaction: Transaction, image: ImageReference): Promise<void> {
    if (!(await this.repository.markAttached(transaction, image))) {
      const message = `${image.path} is not an unattached upload of the caller with purpose ${image.purpose}`;
      throw new AppError('image_not_attachable', message);
    }
  }

  /** For a record with one optional image: attaches `newPath` and deletes `oldPath`, if they differ. */
  async replaceImage(
    transaction: Transaction,
    { oldPath, newPath, ...upload }: ImageReplacement,
  ): Promise<void> {
    if (newPath === oldPath) {
      return;
    }
    if (newPath) {
      await this.attachImage(transaction, { ...upload, path: newPath });
    }
    if (oldPath) {
      await this.deleteImages(transaction, [oldPath]);
    }
  }

  async deleteImages(transaction: Transaction, paths: string[]): Promise<void> {
    await this.repository.markDeleted(transaction, paths);
    transaction.runAfterCommit(() => this.removeFilesAndRows(paths));
  }

  async deleteImagesByUploader(transaction: Transaction, uploaderId: string): Promise<void> {
    await this.deleteImages(transaction, await this.repository.listPathsByUploader(transaction, uploaderId));
  }

  async purgeUnattachedImages(): Promise<void> {
    const createdBefore = addMilliseconds(this.clock.now(), -UNATTACHED_IMAGE_LIFETIME_MS);
    await this.removeFilesAndRows(await this.repository.markUnattachedDeleted(this.database, createdBefore));
  }

  private async writeFiles(path: string, image: EncodedImage): Promise<void> {
    try {
      await this.storage.writeImage(path, image);
    } catch (error) {
      await this.repository.markDeleted(this.database, [path]);
      throw error;
    }
    // Deleting the uploader's account during the write removes the row, so no purge would find the files.
    if (!(await this.repository.hasUnattachedImage(this.database, path))) {
      await this.storage.removeImage(path);
      throw createNotFoundError('Image', path);
    }
  }

  private async removeFilesAndRows(paths: string[]): Promise<void> {
    for (const path of paths) {
      await this.storage.removeImage(path);
    }
    await this.repository.deleteImages(this.database, paths);
  }
}
