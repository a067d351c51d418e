import { expect, it } from 'vitest';
import { parseConfig } from './config.js';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/tailwell',
  SMTP_URL: 'smtp://localhost:1025',
  MAIL_FROM: 'Tailwell <hello@example.com>',
  UPLOAD_DIRECTORY: 'uploads',
};

it('applies the defaults', () => {
  expect(parseConfig(REQUIRED_SETTINGS)).toMatchObject({
    port: 3000,
    rateLimitPerMinute: 600,
    trustedProxies: '',
  });
});

it.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://localhost/tailwell'],
  ['SMTP_URL', 'localhost:25'],
  ['MAIL_FROM', 'Tailwell'],
  ['PORT', 'http'],
])('names %s when its value is %s', (name, value) => {
  expect(() => parseConfig({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(name);
});
