import { Module } from '@nestjs/common';
import { ImagesModule } from '../images/images.module.js';
import { RecordAccessModule } from '../record-access/record-access.module.js';
import { ImageAccessController } from './image-access.controller.js';
import { ImageAccessRepository } from './image-access.repository.js';
import { ImageAccessService } from './image-access.service.js';

@Module({
  imports: [ImagesModule, RecordAccessModule],
  controllers: [ImageAccessController],
  providers: [ImageAccessService, ImageAccessRepository],
})
export class ImageAccessModule {}
