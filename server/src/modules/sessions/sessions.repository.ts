import { Injectable } from '@nestjs/common';
import type { Queryable, Transaction } from '../../platform/database/database.js';
import { ACCOUNT_COLUMNS } from '../accounts/accounts.repository.js';
import type { Account } from '../accounts/accounts.schemas.js';
import type { Session } from './session.js';

type SessionRow = { sessionId: string; sessionEmail: string; lastUsedAt: Date } & (Account | { id: null });

@Injectable()
export class SessionsRepository {
  async insertSession(database: Queryable, tokenHash: Buffer, email: string, now: Date): Promise<void> {
    await database.query(
      'INSERT INTO sessions (token_hash, auth_subject, last_used_at) VALUES ($1, $2, $3)',
      [tokenHash, email, now],
    );
  }

  async findSession(database: Queryable, tokenHash: Buffer, usedAfter: Date): Promise<Session | undefined> {
    const [row] = await database.query<SessionRow>(
      `SELECT sessions.id AS session_id, sessions.auth_subject AS session_email, last_used_at, ${ACCOUNT_COLUMNS}
       FROM sessions LEFT JOIN accounts USING (auth_subject)
       WHERE token_hash = $1 AND last_used_at > $2`,
      [tokenHash, usedAfter],
    );
    if (!row) {
      return undefined;
    }
    const { sessionId, sessionEmail, lastUsedAt, ...account } = row;
    return { id: sessionId, email: sessionEmail, lastUsedAt, account: account.id === null ? null : account };
  }

  async listDeviceSessionIds(
    database: Queryable,
    accountIds: readonly string[],
    usedAfter: Date,
  ): Promise<string[][]> {
    // The subquery hides the array's length. Without it, PostgreSQL plans again for every short array.
    const rows = await database.query<{ sessionIds: string[] }>(
      `SELECT ARRAY(
         SELECT sessions.id FROM accounts JOIN sessions USING (auth_subject)
         WHERE accounts.id = account_id AND device_token IS NOT NULL AND last_used_at > $2
       ) AS session_ids
       FROM unnest((SELECT $1::uuid[])) WITH ORDINALITY AS input (account_id, ordinal) ORDER BY ordinal`,
      [accountIds, usedAfter],
    );
    return rows.map((row) => row.sessionIds);
  }

  async updateLastUse(database: Queryable, sessionId: string, now: Date): Promise<void> {
    await database.query('UPDATE sessions SET last_used_at = $2 WHERE id = $1', [sessionId, now]);
  }

  async moveDeviceToken(transaction: Transaction, sessionId: string, deviceToken: string): Promise<void> {
    await transaction.query('UPDATE sessions SET device_token = NULL WHERE device_token = $1', [deviceToken]);
    await transaction.query('UPDATE sessions SET device_token = $2 WHERE id = $1', [sessionId, deviceToken]);
  }

  async deleteSession(database: Queryable, sessionId: string): Promise<void> {
    await database.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
  }

  async deleteSessionsByEmail(database: Queryable, email: string): Promise<void> {
    await database.query('DELETE FROM sessions WHERE auth_subject = $1', [email]);
  }

  async deleteSessionsUnusedSince(database: Queryable, cutoff: Date): Promise<void> {
    await database.query('DELETE FROM sessions WHERE last_used_at <= $1', [cutoff]);
  }
}
