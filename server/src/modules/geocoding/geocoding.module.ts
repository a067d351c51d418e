import { Module } from '@nestjs/common';
import { GeocodingController } from './geocoding.controller.js';
import { GeocodingRepository } from './geocoding.repository.js';
import { GeocodingService } from './geocoding.service.js';

@Module({
  controllers: [GeocodingController],
  providers: [GeocodingService, GeocodingRepository],
  exports: [GeocodingService],
})
export class GeocodingModule {}
