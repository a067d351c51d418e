import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { type Config, parseConfig } from '../src/platform/config.js';

/** Settings for an entry point that hands in its own mailer, and so never uses the SMTP settings. */
export function createLocalConfig(settings: NodeJS.ProcessEnv): Config {
  return parseConfig({ SMTP_URL: 'smtp://localhost', MAIL_FROM: 'hello@tailwell.test', ...settings });
}

/** The browser preview runs on another origin. A phone needs no CORS. */
export function enablePreviewCors(app: NestFastifyApplication): void {
  app.enableCors({
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  });
}
