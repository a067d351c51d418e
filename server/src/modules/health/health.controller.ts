import { Controller, Get } from '@nestjs/common';
import { z } from 'zod';
import { Database } from '../../platform/database/database.js';
import { Access } from '../../platform/http/access.js';
import { JsonResponse } from '../../platform/http/responses.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @Access('public')
  @JsonResponse(healthSchema)
  async getHealth(): Promise<z.input<typeof healthSchema>> {
    await this.database.checkConnection();
    return { status: 'ok' };
  }
}
