import { Controller, Get, Param, Query, Res, StreamableFile } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { CurrentAccount } from '../../platform/http/access.js';
import { FileResponse } from '../../platform/http/responses.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { imagePathSchema, type ImageQuery, imageQuerySchema } from '../images/images.schemas.js';
import { ImageAccessService } from './image-access.service.js';

const MEDIA_TYPE = 'image/jpeg';

// A path's bytes never change, but a moderator can hide its post. Other images keep the default, no-store.
const PUBLIC_IMAGE_CACHE_CONTROL = 'private, max-age=3600';

@Controller('images')
export class ImageAccessController {
  constructor(private readonly imageAccess: ImageAccessService) {}

  @Get(':path')
  @FileResponse(MEDIA_TYPE)
  async getImage(
    @CurrentAccount() account: Account,
    @Param('path', { schema: imagePathSchema }) path: string,
    @Query({ schema: imageQuerySchema }) query: ImageQuery,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<StreamableFile> {
    const { bytes, isPublic } = await this.imageAccess.readImage(account, path, query.size);
    if (isPublic) {
      void reply.header('cache-control', PUBLIC_IMAGE_CACHE_CONTROL);
    }
    return new StreamableFile(bytes, { type: MEDIA_TYPE });
  }
}
