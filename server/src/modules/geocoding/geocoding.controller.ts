import { Controller, Get, Query } from '@nestjs/common';
import { Access } from '../../platform/http/access.js';
import { JsonResponse } from '../../platform/http/responses.js';
import {
  type City,
  type CityList,
  cityListSchema,
  citySchema,
  citySearchQuerySchema,
  geocodeQuerySchema,
  type GeocodeResult,
  geocodeResultSchema,
  type Position,
  positionQuerySchema,
} from './geocoding.schemas.js';
import { GeocodingService } from './geocoding.service.js';

@Controller()
@Access('session')
export class GeocodingController {
  constructor(private readonly geocoding: GeocodingService) {}

  @Get('cities')
  @JsonResponse(cityListSchema)
  async searchCities(
    @Query({ schema: citySearchQuerySchema }) { query }: { query: string },
  ): Promise<CityList> {
    return { items: await this.geocoding.searchCities(query) };
  }

  @Get('cities/nearest')
  @JsonResponse(citySchema)
  getNearestCity(@Query({ schema: positionQuerySchema }) position: Position): Promise<City> {
    return this.geocoding.getNearestCity(position);
  }

  @Get('geocode')
  @JsonResponse(geocodeResultSchema)
  async geocodeAddress(
    @Query({ schema: geocodeQuerySchema }) { address }: { address: string },
  ): Promise<GeocodeResult> {
    return { match: await this.geocoding.geocodeAddress(address) };
  }
}
