import { Body, Controller, Put } from '@nestjs/common';
import { CurrentSession } from '../../platform/http/access.js';
import { EmptyResponse } from '../../platform/http/responses.js';
import type { Session } from './session.js';
import { type RegisterDeviceTokenRequest, registerDeviceTokenSchema } from './sessions.schemas.js';
import { SessionsService } from './sessions.service.js';

@Controller('me/device-token')
export class SessionsController {
  constructor(private readonly sessions: SessionsService) {}

  @Put()
  @EmptyResponse()
  registerDeviceToken(
    @CurrentSession() session: Session,
    @Body({ schema: registerDeviceTokenSchema }) request: RegisterDeviceTokenRequest,
  ): Promise<void> {
    return this.sessions.registerDeviceToken(session.id, request.deviceToken);
  }
}
