import { Injectable } from '@nestjs/common';
import { getOnlyRow, type Queryable, type Transaction } from '../../platform/database/database.js';

interface SignInCode {
  id: string;
  codeHash: Buffer;
  failedAttemptCount: number;
  isUsed: boolean;
  createdAt: Date;
}

@Injectable()
export class AuthRepository {
  /** Returns the address's codes, newest first. The lock is advisory because the address may have no row. */
  async lockCodes(transaction: Transaction, email: string): Promise<SignInCode[]> {
    await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [email]);
    return transaction.query<SignInCode>(
      `SELECT id, code_hash, failed_attempt_count, is_used, created_at
       FROM sign_in_codes WHERE email = $1 ORDER BY created_at DESC`,
      [email],
    );
  }

  async insertCode(transaction: Transaction, email: string, codeHash: Buffer, now: Date): Promise<string> {
    const rows = await transaction.query<{ id: string }>(
      'INSERT INTO sign_in_codes (email, code_hash, created_at) VALUES ($1, $2, $3) RETURNING id',
      [email, codeHash, now],
    );
    return getOnlyRow(rows).id;
  }

  async incrementFailedAttempts(transaction: Transaction, codeId: string): Promise<void> {
    await transaction.query(
      'UPDATE sign_in_codes SET failed_attempt_count = failed_attempt_count + 1 WHERE id = $1',
      [codeId],
    );
  }

  async markCodeUsed(transaction: Transaction, codeId: string): Promise<void> {
    await transaction.query('UPDATE sign_in_codes SET is_used = true WHERE id = $1', [codeId]);
  }

  async deleteCode(database: Queryable, codeId: string): Promise<void> {
    await database.query('DELETE FROM sign_in_codes WHERE id = $1', [codeId]);
  }

  async deleteCodesByEmail(database: Queryable, email: string): Promise<void> {
    await database.query('DELETE FROM sign_in_codes WHERE email = $1', [email]);
  }

  async deleteCodesCreatedBefore(database: Queryable, cutoff: Date): Promise<void> {
    await database.query('DELETE FROM sign_in_codes WHERE created_at < $1', [cutoff]);
  }
}
