import { randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { addMilliseconds, Clock, DAY_MS, HOUR_MS } from '../../platform/clock.js';
import { Database, type Queryable, type Transaction } from '../../platform/database/database.js';
import { hashSecret } from '../../platform/hash-secret.js';
import type { Session } from './session.js';
import { SessionsRepository } from './sessions.repository.js';

const TOKEN_BYTE_COUNT = 32;
const IDLE_TIMEOUT_MS = 90 * DAY_MS;
const LAST_USE_UPDATE_INTERVAL_MS = HOUR_MS;

@Injectable()
export class SessionsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly repository: SessionsRepository,
  ) {}

  /** Returns the bearer token. Only its hash is stored. */
  async createSession(database: Queryable, email: string): Promise<string> {
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    await this.repository.insertSession(database, hashSecret(token), email, this.clock.now());
    return token;
  }

  /** Returns the unexpired session of `token`, and extends its life. */
  async authenticateToken(token: string): Promise<Session | undefined> {
    const now = this.clock.now();
    const session = await this.repository.findSession(this.database, hashSecret(token), this.getIdleCutoff());
    if (session && now >= addMilliseconds(session.lastUsedAt, LAST_USE_UPDATE_INTERVAL_MS)) {
      await this.repository.updateLastUse(this.database, session.id, now);
    }
    return session;
  }

  /** A device token belongs to one session, so a phone never receives its previous account's messages. */
  registerDeviceToken(sessionId: string, deviceToken: string): Promise<void> {
    return this.database.runInTransaction((transaction) =>
      this.repository.moveDeviceToken(transaction, sessionId, deviceToken),
    );
  }

  /** Returns one list for each of `accountIds`, in the same order. */
  listDeviceSessionIds(accountIds: readonly string[]): Promise<string[][]> {
    return this.repository.listDeviceSessionIds(this.database, accountIds, this.getIdleCutoff());
  }

  revokeSession(sessionId: string): Promise<void> {
    return this.repository.deleteSession(this.database, sessionId);
  }

  revokeAllSessions(transaction: Transaction, email: string): Promise<void> {
    return this.repository.deleteSessionsByEmail(transaction, email);
  }

  purgeExpiredSessions(): Promise<void> {
    return this.repository.deleteSessionsUnusedSince(this.database, this.getIdleCutoff());
  }

  private getIdleCutoff(): Date {
    return addMilliseconds(this.clock.now(), -IDLE_TIMEOUT_MS);
  }
}
