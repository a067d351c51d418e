import { Body, Controller, Get, Put } from '@nestjs/common';
import { Access, CurrentAccount } from '../../platform/http/access.js';
import { JsonResponse } from '../../platform/http/responses.js';
import type { Account } from '../accounts/accounts.schemas.js';
import {
  type SaveVetProfileRequest,
  saveVetProfileSchema,
  type UpdateAutoAcceptRequest,
  updateAutoAcceptSchema,
  type VetProfile,
  vetProfileSchema,
} from './vets.schemas.js';
import { VetsService } from './vets.service.js';

@Controller('me/vet-profile')
@Access('vet')
export class VetsController {
  constructor(private readonly vets: VetsService) {}

  @Get()
  @JsonResponse(vetProfileSchema)
  getVetProfile(@CurrentAccount() account: Account): Promise<VetProfile> {
    return this.vets.getVetProfile(account.id);
  }

  @Put()
  @JsonResponse(vetProfileSchema)
  saveVetProfile(
    @CurrentAccount() account: Account,
    @Body({ schema: saveVetProfileSchema }) request: SaveVetProfileRequest,
  ): Promise<VetProfile> {
    return this.vets.saveVetProfile(account.id, request);
  }

  @Put('auto-accept')
  @JsonResponse(vetProfileSchema)
  updateAutoAccept(
    @CurrentAccount() account: Account,
    @Body({ schema: updateAutoAcceptSchema }) request: UpdateAutoAcceptRequest,
  ): Promise<VetProfile> {
    return this.vets.updateAutoAccept(account.id, request.isEnabled);
  }
}
