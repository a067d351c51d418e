import { Body, Controller, Get, Put } from '@nestjs/common';
import { Access, CurrentAccount } from '../../platform/http/access.js';
import { IdParam } from '../../platform/http/id-param.js';
import { JsonResponse } from '../../platform/http/responses.js';
import type { Account } from '../accounts/accounts.schemas.js';
import {
  type Availability,
  availabilitySchema,
  type ReplaceAvailabilityRequest,
  replaceAvailabilitySchema,
  type VetSlots,
  vetSlotsSchema,
} from './availability.schemas.js';
import { AvailabilityService } from './availability.service.js';

@Controller()
export class AvailabilityController {
  constructor(private readonly availability: AvailabilityService) {}

  @Get('me/availability')
  @Access('vet')
  @JsonResponse(availabilitySchema)
  async getAvailability(@CurrentAccount() vet: Account): Promise<Availability> {
    return { rules: await this.availability.listRules(vet.id) };
  }

  @Put('me/availability')
  @Access('vet')
  @JsonResponse(availabilitySchema)
  async replaceAvailability(
    @CurrentAccount() vet: Account,
    @Body({ schema: replaceAvailabilitySchema }) request: ReplaceAvailabilityRequest,
  ): Promise<Availability> {
    return { rules: await this.availability.replaceRules(vet.id, request.rules) };
  }

  @Get('vets/:id/slots')
  @JsonResponse(vetSlotsSchema)
  listSlots(@IdParam() vetId: string): Promise<VetSlots> {
    return this.availability.listSlots(vetId);
  }
}
