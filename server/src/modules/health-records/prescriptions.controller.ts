import { Body, Controller, Delete, Post, Put } from '@nestjs/common';
import { Access, CurrentAccount } from '../../platform/http/access.js';
import { IdParam } from '../../platform/http/id-param.js';
import { CreatedResponse, EmptyResponse, JsonResponse } from '../../platform/http/responses.js';
import type { Account } from '../accounts/accounts.schemas.js';
import {
  type CreatePrescriptionRequest,
  createPrescriptionSchema,
  type UpdatePrescriptionRequest,
  updatePrescriptionSchema,
  type Prescription,
  prescriptionSchema,
} from './prescriptions.schemas.js';
import { PrescriptionsService } from './prescriptions.service.js';

@Controller('pets/:id/prescriptions')
@Access('owner')
export class PrescriptionsController {
  constructor(private readonly prescriptions: PrescriptionsService) {}

  @Post()
  @CreatedResponse(prescriptionSchema)
  createPrescription(
    @CurrentAccount() owner: Account,
    @IdParam() petId: string,
    @Body({ schema: createPrescriptionSchema }) request: CreatePrescriptionRequest,
  ): Promise<Prescription> {
    return this.prescriptions.createPrescription(owner, petId, request);
  }

  @Put(':prescriptionId')
  @JsonResponse(prescriptionSchema)
  updatePrescription(
    @CurrentAccount() owner: Account,
    @IdParam() petId: string,
    @IdParam('prescriptionId') id: string,
    @Body({ schema: updatePrescriptionSchema }) request: UpdatePrescriptionRequest,
  ): Promise<Prescription> {
    return this.prescriptions.updatePrescription(owner, { ...request, id, petId });
  }

  @Delete(':prescriptionId')
  @EmptyResponse()
  deletePrescription(
    @CurrentAccount() owner: Account,
    @IdParam() petId: string,
    @IdParam('prescriptionId') id: string,
  ): Promise<void> {
    return this.prescriptions.deletePrescription(owner.id, petId, id);
  }
}
