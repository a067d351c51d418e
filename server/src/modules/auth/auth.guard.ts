import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyRequest } from 'fastify';
import { AppError } from '../../platform/errors.js';
import { Access } from '../../platform/http/access.js';
import { assertAccountAccess } from '../accounts/account-access.js';
import type { Session } from '../sessions/session.js';
import { SessionsService } from '../sessions/sessions.service.js';

const BEARER_PATTERN = /^Bearer (\S+)$/i;

@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const level =
      this.reflector.getAllAndOverride(Access, [context.getHandler(), context.getClass()]) ?? 'account';
    if (level === 'public') {
      return true;
    }
    const request = context.switchToHttp().getRequest<FastifyRequest & { session: Session }>();
    request.session = await this.authenticateRequest(request);
    if (level !== 'session') {
      assertAccountAccess(request.session.account, level);
    }
    return true;
  }

  private async authenticateRequest(request: FastifyRequest): Promise<Session> {
    const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    const session = token && (await this.sessions.authenticateToken(token));
    if (!session) {
      throw new AppError('unauthenticated', 'The bearer token is missing, revoked or expired');
    }
    return session;
  }
}
