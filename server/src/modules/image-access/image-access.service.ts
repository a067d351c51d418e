import { Injectable } from '@nestjs/common';
import { Database } from '../../platform/database/database.js';
import { createNotFoundError } from '../../platform/errors.js';
import type { Account } from '../accounts/accounts.schemas.js';
import type { ImageSize } from '../images/images.schemas.js';
import { ImagesService } from '../images/images.service.js';
import { RecordAccessService } from '../record-access/record-access.service.js';
import { ImageAccessRepository, type ImageUsage } from './image-access.repository.js';
import { getImageAudience } from './image-audience.js';

interface ReadableImage {
  bytes: Buffer;
  isPublic: boolean;
}

@Injectable()
export class ImageAccessService {
  constructor(
    private readonly database: Database,
    private readonly repository: ImageAccessRepository,
    private readonly images: ImagesService,
    private readonly recordAccess: RecordAccessService,
  ) {}

  async readImage(viewer: Account, path: string, size: ImageSize): Promise<ReadableImage> {
    const usage = await this.repository.findImageUsage(this.database, path);
    if (!usage || !(await this.canReadImage(viewer, usage))) {
      throw createNotFoundError('Image', path);
    }
    return {
      bytes: await this.images.readImage(path, size),
      isPublic: getImageAudience(usage) === 'everyone',
    };
  }

  private async canReadImage(viewer: Account, usage: ImageUsage): Promise<boolean> {
    const { uploaderId, petId } = usage;
    const isUploader = viewer.id === uploaderId;
    switch (getImageAudience(usage)) {
      case 'everyone':
        return true;
      case 'uploader':
        return isUploader;
      case 'moderators':
        return viewer.isModerator;
      case 'uploader_and_moderators':
        return isUploader || viewer.isModerator;
      case 'record_readers':
        // Only the pet's owner can attach an image to its record.
        return isUploader || (petId !== null && this.recordAccess.isRecordSharedWith(viewer.id, petId));
    }
  }
}
