import { Body, Controller, Delete, Post, Put } from '@nestjs/common';
import { Access, CurrentAccount } from '../../platform/http/access.js';
import { IdParam } from '../../platform/http/id-param.js';
import { CreatedResponse, EmptyResponse, JsonResponse } from '../../platform/http/responses.js';
import type { Account } from '../accounts/accounts.schemas.js';
import {
  type CreateVaccinationRequest,
  createVaccinationSchema,
  type UpdateVaccinationRequest,
  updateVaccinationSchema,
  type Vaccination,
  vaccinationSchema,
} from './vaccinations.schemas.js';
import { VaccinationsService } from './vaccinations.service.js';

@Controller('pets/:id/vaccinations')
@Access('owner')
export class VaccinationsController {
  constructor(private readonly vaccinations: VaccinationsService) {}

  @Post()
  @CreatedResponse(vaccinationSchema)
  createVaccination(
    @CurrentAccount() owner: Account,
    @IdParam() petId: string,
    @Body({ schema: createVaccinationSchema }) request: CreateVaccinationRequest,
  ): Promise<Vaccination> {
    return this.vaccinations.createVaccination(owner, petId, request);
  }

  @Put(':vaccinationId')
  @JsonResponse(vaccinationSchema)
  updateVaccination(
    @CurrentAccount() owner: Account,
    @IdParam() petId: string,
    @IdParam('vaccinationId') id: string,
    @Body({ schema: updateVaccinationSchema }) request: UpdateVaccinationRequest,
  ): Promise<Vaccination> {
    return this.vaccinations.updateVaccination(owner, { ...request, id, petId });
  }

  @Delete(':vaccinationId')
  @EmptyResponse()
  deleteVaccination(
    @CurrentAccount() owner: Account,
    @IdParam() petId: string,
    @IdParam('vaccinationId') id: string,
  ): Promise<void> {
    return this.vaccinations.deleteVaccination(owner.id, petId, id);
  }
}
