import { Controller, Delete } from '@nestjs/common';
import { Access, CurrentAccount } from '../../platform/http/access.js';
import { IdParam } from '../../platform/http/id-param.js';
import { EmptyResponse } from '../../platform/http/responses.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { PetDeletionService } from './pet-deletion.service.js';

@Controller('pets/:id')
@Access('owner')
export class PetDeletionController {
  constructor(private readonly petDeletion: PetDeletionService) {}

  @Delete()
  @EmptyResponse()
  deletePet(@CurrentAccount() owner: Account, @IdParam() petId: string): Promise<void> {
    return this.petDeletion.deletePet(owner.id, petId);
  }
}
