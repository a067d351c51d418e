import { Controller, Get } from '@nestjs/common';
import { Database } from '../../platform/database/database.js';
import { Access, CurrentAccount } from '../../platform/http/access.js';
import { IdParam } from '../../platform/http/id-param.js';
import { JsonResponse } from '../../platform/http/responses.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { type PetRecord, petRecordSchema } from './pet-records.schemas.js';
import { PetRecordsService } from './pet-records.service.js';

@Controller('pets/:id/record')
@Access('owner')
export class PetRecordsController {
  constructor(
    private readonly database: Database,
    private readonly records: PetRecordsService,
  ) {}

  @Get()
  @JsonResponse(petRecordSchema)
  getPetRecord(@CurrentAccount() owner: Account, @IdParam() petId: string): Promise<PetRecord> {
    return this.records.getOwnedPetRecord(this.database, owner.id, petId);
  }
}
