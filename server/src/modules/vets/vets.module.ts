import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { ImagesModule } from '../images/images.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { VetsController } from './vets.controller.js';
import { VetsRepository } from './vets.repository.js';
import { VetsService } from './vets.service.js';

@Module({
  imports: [AccountsModule, ImagesModule, RealtimeModule],
  controllers: [VetsController],
  providers: [VetsService, VetsRepository],
  exports: [VetsService],
})
export class VetsModule {}
