import { Controller, Delete } from '@nestjs/common';
import { CurrentAccount } from '../../platform/http/access.js';
import { EmptyResponse } from '../../platform/http/responses.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { AccountDeletionService } from './account-deletion.service.js';

@Controller('me')
export class AccountDeletionController {
  constructor(private readonly accountDeletion: AccountDeletionService) {}

  @Delete()
  @EmptyResponse()
  deleteAccount(@CurrentAccount() account: Account): Promise<void> {
    return this.accountDeletion.deleteAccount(account.id);
  }
}
