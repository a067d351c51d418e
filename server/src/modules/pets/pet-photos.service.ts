import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../platform/database/database.js';
import { AppError, createNotFoundError } from '../../platform/errors.js';
import { ImagesService } from '../images/images.service.js';
import { PetPhotosRepository } from './pet-photos.repository.js';
import { type CreatePetPhotoRequest, MAX_PET_PHOTO_COUNT, type PetPhoto } from './pet-photos.schemas.js';
import { PetsService } from './pets.service.js';

@Injectable()
export class PetPhotosService {
  constructor(
    private readonly repository: PetPhotosRepository,
    private readonly pets: PetsService,
    private readonly images: ImagesService,
  ) {}

  /** Performs no access check. */
  listPhotos(database: Queryable, petId: string): Promise<PetPhoto[]> {
    return this.repository.listPhotos(database, petId);
  }

  createPhoto(ownerId: string, petId: string, request: CreatePetPhotoRequest): Promise<PetPhoto> {
    return this.pets.runWithOwnedPet(ownerId, petId, async (transaction) => {
      const { id = randomUUID(), path } = request;
      const photos = await this.repository.listPhotos(transaction, petId);
      const storedPhoto = photos.find((photo) => photo.id === id);
      if (storedPhoto) {
        return storedPhoto;
      }
      if (photos.length >= MAX_PET_PHOTO_COUNT) {
        throw new AppError('photo_limit_reached', `Pet ${petId} already has ${MAX_PET_PHOTO_COUNT} photos`);
      }
      await this.images.attachImage(transaction, { path, uploaderId: ownerId, purpose: 'pet' });
      const photo = { id, path, sortOrder: (photos.at(-1)?.sortOrder ?? -1) + 1 };
      await this.repository.insertPhoto(transaction, petId, photo);
      return photo;
    });
  }

  setCoverPhoto(ownerId: string, petId: string, photoId: string): Promise<void> {
    return this.pets.runWithOwnedPet(ownerId, petId, async (transaction) => {
      if (!(await this.repository.movePhotoToStart(transaction, petId, photoId))) {
        throw createNotFoundError('Photo', photoId);
      }
    });
  }

  /** Deleting an absent photo succeeds, so a retry is safe. */
  deletePhoto(ownerId: string, petId: string, photoId: string): Promise<void> {
    return this.pets.runWithOwnedPet(ownerId, petId, async (transaction) => {
      const path = await this.repository.deletePhoto(transaction, petId, photoId);
      if (path) {
        await this.images.deleteImages(transaction, [path]);
      }
    });
  }
}
