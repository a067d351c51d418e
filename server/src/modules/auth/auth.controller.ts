import { Body, Controller, Post } from '@nestjs/common';
import { Access, CurrentSession } from '../../platform/http/access.js';
import { EmptyResponse, JsonResponse } from '../../platform/http/responses.js';
import type { Session } from '../sessions/session.js';
import {
  type SendCodeRequest,
  sendCodeSchema,
  type SignIn,
  signInSchema,
  type VerifyCodeRequest,
  verifyCodeSchema,
} from './auth.schemas.js';
import { AuthService } from './auth.service.js';

@Controller('auth')
export class AuthController {
  constructor(private readonly auth: AuthService) {}

  @Post('code')
  @Access('public')
  @EmptyResponse()
  sendCode(@Body({ schema: sendCodeSchema }) request: SendCodeRequest): Promise<void> {
    return this.auth.sendCode(request.email);
  }

  @Post('verify')
  @Access('public')
  @JsonResponse(signInSchema)
  verifyCode(@Body({ schema: verifyCodeSchema }) request: VerifyCodeRequest): Promise<SignIn> {
    return this.auth.verifyCode(request);
  }

  @Post('sign-out')
  @Access('session')
  @EmptyResponse()
  signOut(@CurrentSession() session: Session): Promise<void> {
    return this.auth.signOut(session.id);
  }
}
