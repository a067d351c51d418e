import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';

/** 'session' admits a caller who has signed in but has not finished setup. */
export type AccessLevel = 'public' | 'session' | 'account' | 'owner' | 'vet' | 'verified_vet' | 'moderator';

/** Declares who may call a route or a controller. Without it, the level is 'account'. */
export const Access = Reflector.createDecorator<AccessLevel>();

/** The session that AuthGuard stored on the request. */
export const CurrentSession = createParamDecorator(
  (_data: unknown, context: ExecutionContext): unknown => context.switchToHttp().getRequest().session,
);

/** The caller's account, on a route whose level is neither 'public' nor 'session'. */
export const CurrentAccount = createParamDecorator(
  (_data: unknown, context: ExecutionContext): unknown => context.switchToHttp().getRequest().session.account,
);
