import { Body, Controller, Delete, Post } from '@nestjs/common';
import { Access, CurrentAccount } from '../../platform/http/access.js';
import { IdParam } from '../../platform/http/id-param.js';
import { CreatedResponse, EmptyResponse } from '../../platform/http/responses.js';
import type { Account } from '../accounts/accounts.schemas.js';
import {
  type CreatePetPhotoRequest,
  createPetPhotoSchema,
  type PetPhoto,
  petPhotoSchema,
} from './pet-photos.schemas.js';
import { PetPhotosService } from './pet-photos.service.js';

@Controller('pets/:id/photos')
@Access('owner')
export class PetPhotosController {
  constructor(private readonly photos: PetPhotosService) {}

  @Post()
  @CreatedResponse(petPhotoSchema)
  createPetPhoto(
    @CurrentAccount() owner: Account,
    @IdParam() petId: string,
    @Body({ schema: createPetPhotoSchema }) request: CreatePetPhotoRequest,
  ): Promise<PetPhoto> {
    return this.photos.createPhoto(owner.id, petId, request);
  }

  @Post(':photoId/cover')
  @EmptyResponse()
  setPetCoverPhoto(
    @CurrentAccount() owner: Account,
    @IdParam() petId: string,
    @IdParam('photoId') photoId: string,
  ): Promise<void> {
    return this.photos.setCoverPhoto(owner.id, petId, photoId);
  }

  @Delete(':photoId')
  @EmptyResponse()
  deletePetPhoto(
    @CurrentAccount() owner: Account,
    @IdParam() petId: string,
    @IdParam('photoId') photoId: string,
  ): Promise<void> {
    return this.photos.deletePhoto(owner.id, petId, photoId);
  }
}
