import { Body, Controller, Get, Put } from '@nestjs/common';
import { Access, CurrentAccount } from '../../platform/http/access.js';
import { IdParam } from '../../platform/http/id-param.js';
import { EmptyResponse, JsonResponse } from '../../platform/http/responses.js';
import { createSinglePage, type Page } from '../../platform/paging.js';
import type { Account } from '../accounts/accounts.schemas.js';
import {
  type DoseLog,
  doseLogPageSchema,
  doseLogSchema,
  type RecordDoseRequest,
  recordDoseSchema,
} from './doses.schemas.js';
import { DosesService } from './doses.service.js';

@Controller()
@Access('owner')
export class DosesController {
  constructor(private readonly doses: DosesService) {}

  @Get('doses/today')
  @JsonResponse(doseLogPageSchema)
  async listTodaysDoses(@CurrentAccount() owner: Account): Promise<Page<DoseLog>> {
    return createSinglePage(await this.doses.listTodaysDoses(owner));
  }

  @Get('prescriptions/:id/doses')
  @JsonResponse(doseLogSchema)
  getDoseLog(@CurrentAccount() owner: Account, @IdParam() prescriptionId: string): Promise<DoseLog> {
    return this.doses.getDoseLog(owner.id, prescriptionId);
  }

  @Put('prescriptions/:id/doses')
  @EmptyResponse()
  recordDose(
    @CurrentAccount() owner: Account,
    @IdParam() prescriptionId: string,
    @Body({ schema: recordDoseSchema }) request: RecordDoseRequest,
  ): Promise<void> {
    return this.doses.recordDose(owner, prescriptionId, request);
  }
}
