import { Injectable } from '@nestjs/common';
import type { Queryable, Transaction } from '../../platform/database/database.js';
import type { Account } from './accounts.schemas.js';

type NewAccount = Pick<
  Account,
  'email' | 'role' | 'name' | 'phone' | 'city' | 'cityLocation' | 'timeZone' | 'createdAt'
>;

export const ACCOUNT_COLUMNS = `
  accounts.id, accounts.auth_subject AS email, role, is_moderator, name, phone, city, time_zone, locale,
  push_enabled, email_enabled, created_at,
  CASE WHEN city_lat IS NOT NULL THEN json_build_object('lat', city_lat, 'lng', city_lng) END AS city_location,
  (SELECT status FROM vet_profiles WHERE account_id = accounts.id) AS vet_status`;

@Injectable()
export class AccountsRepository {
  async findAccountByEmail(database: Queryable, email: string): Promise<Account | undefined> {
    const [account] = await database.query<Account>(
      `SELECT ${ACCOUNT_COLUMNS} FROM accounts WHERE auth_subject = $1`,
      [email],
    );
    return account;
  }

  async lockAccount(transaction: Transaction, accountId: string): Promise<Account | undefined> {
    const [account] = await transaction.query<Account>(
      `SELECT ${ACCOUNT_COLUMNS} FROM accounts WHERE id = $1 FOR NO KEY UPDATE`,
      [accountId],
    );
    return account;
  }

  async insertAccountIfAbsent(database: Queryable, account: NewAccount): Promise<void> {
    await database.query(
      `INSERT INTO accounts (auth_subject, role, name, phone, city, city_lat, city_lng, time_zone, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
       ON CONFLICT (auth_subject) DO NOTHING`,
      [
        account.email,
        account.role,
        account.name,
        account.phone,
        account.city,
        account.cityLocation?.lat,
        account.cityLocation?.lng,
        account.timeZone,
        account.createdAt,
      ],
    );
  }

  async updateAccount(transaction: Transaction, account: Account): Promise<void> {
    await transaction.query(
      `UPDATE accounts
       SET name = $2, phone = $3, city = $4, city_lat = $5, city_lng = $6, time_zone = $7,
           push_enabled = $8, email_enabled = $9, locale = $10
       WHERE id = $1`,
      [
        account.id,
        account.name,
        account.phone,
        account.city,
        account.cityLocation?.lat,
        account.cityLocation?.lng,
        account.timeZone,
        account.pushEnabled,
        account.emailEnabled,
        account.locale,
      ],
    );
  }

  /** Returns false when no account has `email`. */
  async updateModeratorFlag(database: Queryable, email: string, isModerator: boolean): Promise<boolean> {
    const rows = await database.query(
      'UPDATE accounts SET is_moderator = $2 WHERE auth_subject = $1 RETURNING id',
      [email, isModerator],
    );
    return rows.length > 0;
  }

  async deleteAccount(transaction: Transaction, accountId: string): Promise<void> {
    await transaction.query('DELETE FROM accounts WHERE id = $1', [accountId]);
  }
}
