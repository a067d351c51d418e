import { timingSafeEqual } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { addMilliseconds, Clock } from '../../platform/clock.js';
import { Database, type Transaction } from '../../platform/database/database.js';
import { AppError } from '../../platform/errors.js';
import { hashSecret } from '../../platform/hash-secret.js';
import { Mailer } from '../../platform/mail/mailer.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { SessionsService } from '../sessions/sessions.service.js';
import { AuthRepository } from './auth.repository.js';
import type { SignIn, VerifyCodeRequest } from './auth.schemas.js';
import { SignInCodeGenerator } from './sign-in-code-generator.js';
import {
  CODE_LIMIT_WINDOW_MS,
  getNextCodeAllowedAt,
  isCodeExpired,
  MAX_FAILED_ATTEMPT_COUNT,
} from './sign-in-code-rules.js';
import { composeSignInMail } from './sign-in-mail.js';

@Injectable()
export class AuthService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly mailer: Mailer,
    private readonly codeGenerator: SignInCodeGenerator,
    private readonly repository: AuthRepository,
    private readonly sessions: SessionsService,
    private readonly realtime: RealtimeGateway,
  ) {}

  async sendCode(email: string): Promise<void> {
    const code = this.codeGenerator.generateCode(email);
    // Commit before sending: a slow SMTP server must not hold a database connection.
    const codeId = await this.database.runInTransaction((transaction) =>
      this.storeCode(transaction, email, code),
    );
    try {
      await this.mailer.sendMail(composeSignInMail(email, code));
    } catch (cause) {
      await this.repository.deleteCode(this.database, codeId);
      throw new AppError('mail_unavailable', 'The SMTP server did not accept the message', {}, { cause });
    }
  }

  async verifyCode(request: VerifyCodeRequest): Promise<SignIn> {
    const token = await this.database.runInTransaction((transaction) =>
      this.redeemCode(transaction, request),
    );
    if (token === undefined) {
      throw new AppError('code_incorrect', 'code does not match the newest code of this email address');
    }
    const session = await this.sessions.authenticateToken(token);
    return { token, account: session?.account ?? null };
  }

  async signOut(sessionId: string): Promise<void> {
    await this.sessions.revokeSession(sessionId);
    this.realtime.disconnectSession(sessionId);
  }

  /** Removes the account's sessions and sign-in codes, and closes its sockets. */
  async deleteCredentials(transaction: Transaction, account: Account): Promise<void> {
    await this.sessions.revokeAllSessions(transaction, account.email);
    await this.repository.deleteCodesByEmail(transaction, account.email);
    transaction.runAfterCommit(() => this.realtime.disconnectAccount(account.id));
  }

  purgeExpiredCodes(): Promise<void> {
    const cutoff = addMilliseconds(this.clock.now(), -CODE_LIMIT_WINDOW_MS);
    return this.repository.deleteCodesCreatedBefore(this.database, cutoff);
  }

  private async storeCode(transaction: Transaction, email: string, code: string): Promise<string> {
    const earlierCodes = await this.repository.lockCodes(transaction, email);
    const now = this.clock.now();
    const nextAllowedAt = getNextCodeAllowedAt(earlierCodes.map(({ createdAt }) => createdAt));
    if (now < nextAllowedAt) {
      const message = `The next code for this email address is allowed at ${nextAllowedAt.toISOString()}`;
      throw new AppError('code_limit_reached', message, { nextAllowedAt });
    }
    return this.repository.insertCode(transaction, email, hashSecret(code), now);
  }

  /** Returns the session token. A wrong code returns undefined, so that the failed attempt commits. */
  private async redeemCode(
    transaction: Transaction,
    { email, code }: VerifyCodeRequest,
  ): Promise<string | undefined> {
    const [newestCode] = await this.repository.lockCodes(transaction, email);
    if (!newestCode || newestCode.isUsed || isCodeExpired(newestCode.createdAt, this.clock.now())) {
      throw new AppError('code_expired', 'This email address has no valid code');
    }
    if (newestCode.failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT) {
      throw new AppError(
        'code_attempts_exceeded',
        `The code has ${MAX_FAILED_ATTEMPT_COUNT} failed attempts`,
      );
    }
    if (!timingSafeEqual(newestCode.codeHash, hashSecret(code))) {
      await this.repository.incrementFailedAttempts(transaction, newestCode.id);
      return undefined;
    }
    await this.repository.markCodeUsed(transaction, newestCode.id);
    return this.sessions.createSession(transaction, email);
  }
}
