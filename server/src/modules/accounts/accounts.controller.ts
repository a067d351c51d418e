import { Body, Controller, Get, Patch, Post } from '@nestjs/common';
import { Access, CurrentAccount, CurrentSession } from '../../platform/http/access.js';
import { CreatedResponse, JsonResponse } from '../../platform/http/responses.js';
import {
  type Account,
  accountSchema,
  type CreateAccountRequest,
  createAccountSchema,
  type UpdateAccountRequest,
  updateAccountSchema,
} from './accounts.schemas.js';
import { AccountsService } from './accounts.service.js';

@Controller('me')
export class AccountsController {
  constructor(private readonly accounts: AccountsService) {}

  @Post()
  @Access('session')
  @CreatedResponse(accountSchema)
  createAccount(
    @CurrentSession() session: { email: string },
    @Body({ schema: createAccountSchema }) request: CreateAccountRequest,
  ): Promise<Account> {
    return this.accounts.createAccount(session.email, request);
  }

  @Get()
  @JsonResponse(accountSchema)
  getAccount(@CurrentAccount() account: Account): Account {
    return account;
  }

  @Patch()
  @JsonResponse(accountSchema)
  updateAccount(
    @CurrentAccount() account: Account,
    @Body({ schema: updateAccountSchema }) request: UpdateAccountRequest,
  ): Promise<Account> {
    return this.accounts.updateAccount(account.id, request);
  }
}
