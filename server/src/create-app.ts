import { randomUUID } from 'node:crypto';
import rateLimit from '@fastify/rate-limit';
import type { LoggerService, Provider } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { AppModule } from './app.module.js';
import { IMAGE_MEDIA_TYPES, MAX_UPLOAD_BYTES } from './modules/images/images.schemas.js';
import { MINUTE_MS } from './platform/clock.js';
import { Config } from './platform/config.js';
import { AppError } from './platform/errors.js';
import { sendRouterError } from './platform/http/error.filter.js';
import { ignoreEmptyBody } from './platform/http/ignore-empty-body.js';
import { logRequest } from './platform/http/log-request.js';

const MAX_JSON_BODY_BYTES = 256 * 1024;

interface AppOptions {
  config: Config;
  logger: LoggerService;
  /** The entry point's implementations of Clock, Mailer, PushSender and SignInCodeGenerator. */
  adapters: Provider[];
}

export async function createApp({ config, logger, adapters }: AppOptions): Promise<NestFastifyApplication> {
  const httpAdapter = new FastifyAdapter({
    bodyLimit: MAX_JSON_BODY_BYTES,
    trustProxy: config.trustedProxies,
    genReqId: () => randomUUID(),
    frameworkErrors: sendRouterError,
  });
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.register([{ provide: Config, useValue: config }, ...adapters]),
    httpAdapter,
    { logger, abortOnError: false },
  );

  const fastify = httpAdapter.getInstance();
  fastify.addHook('onRequest', async (request, reply) => {
    void reply.headers({
      'x-request-id': request.id,
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
  });
  fastify.addHook('onRequest', ignoreEmptyBody);
  fastify.addHook('onResponse', logRequest);
  fastify.addContentTypeParser(
    IMAGE_MEDIA_TYPES,
    { parseAs: 'buffer', bodyLimit: MAX_UPLOAD_BYTES },
    (_request, body, done) => done(null, body),
  );
  await app.register(rateLimit, {
    max: config.rateLimitPerMinute,
    timeWindow: MINUTE_MS,
    errorResponseBuilder: () =>
      new AppError('rate_limited', `More than ${config.rateLimitPerMinute} requests in one minute`),
  });
  return app;
}
