import { Injectable } from '@nestjs/common';
import { Clock } from '../../platform/clock.js';
import { Database, type Transaction } from '../../platform/database/database.js';
import { AppError, createNotFoundError, createValidationError } from '../../platform/errors.js';
import { GeocodingService } from '../geocoding/geocoding.service.js';
import { AccountsRepository } from './accounts.repository.js';
import type { Account, CreateAccountRequest, UpdateAccountRequest } from './accounts.schemas.js';

@Injectable()
export class AccountsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly repository: AccountsRepository,
    private readonly geocoding: GeocodingService,
  ) {}

  /** Repeating the request returns the stored account. The role is chosen once. */
  async createAccount(email: string, request: CreateAccountRequest): Promise<Account> {
    await this.repository.insertAccountIfAbsent(this.database, {
      ...request,
      email,
      phone: request.phone ?? null,
      city: request.city ?? null,
      cityLocation: await this.findCityLocation(request.city),
      createdAt: this.clock.now(),
    });
    const account = await this.repository.findAccountByEmail(this.database, email);
    if (account?.role !== request.role) {
      throw new AppError('account_exists', `The account exists with a role other than ${request.role}`);
    }
    return account;
  }

  async updateAccount(accountId: string, request: UpdateAccountRequest): Promise<Account> {
    const newCityLocation = await this.findCityLocation(request.city);
    return this.database.runInTransaction(async (transaction) => {
      const account = await this.lockAccount(transaction, accountId);
      const cityLocation = request.city === undefined ? account.cityLocation : newCityLocation;
      const updatedAccount = { ...account, ...request, cityLocation };
      if (account.vetStatus !== null && updatedAccount.name !== account.name) {
        throw createValidationError({ name: 'a vet changes name through PUT /me/vet-profile' });
      }
      await this.repository.updateAccount(transaction, updatedAccount);
      return updatedAccount;
    });
  }

  /** Serializes the account's writes until the transaction ends. Take this lock before any other. */
  async lockAccount(transaction: Transaction, accountId: string): Promise<Account> {
    const account = await this.repository.lockAccount(transaction, accountId);
    if (!account) {
      throw createNotFoundError('Account', accountId);
    }
    return account;
  }

  /** `account` is the result of lockAccount in the same transaction. */
  renameAccount(transaction: Transaction, account: Account, name: string): Promise<void> {
    return this.repository.updateAccount(transaction, { ...account, name });
  }

  deleteAccount(transaction: Transaction, accountId: string): Promise<void> {
    return this.repository.deleteAccount(transaction, accountId);
  }

  private async findCityLocation(city: string | null | undefined): Promise<Account['cityLocation']> {
    return city ? this.geocoding.findCityByName(city) : null;
  }
}
