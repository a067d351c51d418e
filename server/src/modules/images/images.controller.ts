import { Body, Controller, Post, Query } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import { AppError } from '../../platform/errors.js';
import { CurrentAccount } from '../../platform/http/access.js';
import { CreatedResponse } from '../../platform/http/responses.js';
import type { Account } from '../accounts/accounts.schemas.js';
import {
  IMAGE_MEDIA_TYPES,
  type Upload,
  type UploadQuery,
  uploadQuerySchema,
  uploadSchema,
} from './images.schemas.js';
import { ImagesService } from './images.service.js';

@Controller('uploads')
export class ImagesController {
  constructor(private readonly images: ImagesService) {}

  @Post()
  @ApiConsumes(...IMAGE_MEDIA_TYPES)
  @ApiBody({ schema: { type: 'string', format: 'binary' } })
  @CreatedResponse(uploadSchema)
  uploadImage(
    @CurrentAccount() account: Account,
    @Query({ schema: uploadQuerySchema }) query: UploadQuery,
    @Body() body: unknown,
  ): Promise<Upload> {
    if (!Buffer.isBuffer(body)) {
      throw new AppError(
        'unsupported_media_type',
        `Content-Type must be one of ${IMAGE_MEDIA_TYPES.join(', ')}`,
      );
    }
    return this.images.uploadImage(account.id, query.purpose, body);
  }
}
