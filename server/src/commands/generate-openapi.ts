import { writeFile } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { AppModule } from '../app.module.js';
import { Config } from '../platform/config.js';
import { errorResponseSchema } from '../platform/errors.js';
import { productionAdapters } from '../production-adapters.js';

const OUTPUT_URL = new URL('../../openapi.json', import.meta.url);

// Preview mode instantiates no provider, so it needs neither settings nor a database.
const app = await NestFactory.create(
  AppModule.register([{ provide: Config, useValue: {} }, ...productionAdapters]),
  new FastifyAdapter(),
  { preview: true, logger: ['error'] },
);
const description = new DocumentBuilder()
  .setTitle('Tailwell API')
  .setVersion('1.0.0')
  .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
  .addSecurityRequirements('bearer')
  .addGlobalResponse({ status: 'default', description: 'Error', standardSchema: errorResponseSchema })
  .build();
const document = SwaggerModule.createDocument(app, description, {
  operationIdFactory: (_controllerName, methodName) => methodName,
});
await writeFile(OUTPUT_URL, `${JSON.stringify(document, null, 2)}\n`);
