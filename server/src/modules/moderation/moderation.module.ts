import { Module } from '@nestjs/common';
import { VetsModule } from '../vets/vets.module.js';
import { VetModerationController } from './vet-moderation.controller.js';
import { VetModerationService } from './vet-moderation.service.js';

@Module({
  imports: [VetsModule],
  controllers: [VetModerationController],
  providers: [VetModerationService],
})
export class ModerationModule {}
