import { Controller, Get } from '@nestjs/common';
import { Access, CurrentAccount } from '../../platform/http/access.js';
import { IdParam } from '../../platform/http/id-param.js';
import { JsonResponse } from '../../platform/http/responses.js';
import { createSinglePage, type Page } from '../../platform/paging.js';
import type { Account } from '../accounts/accounts.schemas.js';
import {
  type RecordReader,
  recordReaderPageSchema,
  type SharedPetRecord,
  sharedPetRecordSchema,
} from './record-access.schemas.js';
import { RecordAccessService } from './record-access.service.js';

@Controller()
export class RecordAccessController {
  constructor(private readonly recordAccess: RecordAccessService) {}

  @Get('bookings/:id/pet-record')
  @Access('vet')
  @JsonResponse(sharedPetRecordSchema)
  getSharedPetRecord(@CurrentAccount() vet: Account, @IdParam() bookingId: string): Promise<SharedPetRecord> {
    return this.recordAccess.openPetRecord(vet.id, bookingId);
  }

  @Get('pets/:id/record-readers')
  @Access('owner')
  @JsonResponse(recordReaderPageSchema)
  async listRecordReaders(
    @CurrentAccount() owner: Account,
    @IdParam() petId: string,
  ): Promise<Page<RecordReader>> {
    return createSinglePage(await this.recordAccess.listReaders(owner.id, petId));
  }
}
