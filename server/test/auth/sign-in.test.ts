import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/platform/clock.js';
import { createTestOwner } from '../support/accounts.js';
import { getSuccessBody } from '../support/api-client.js';
import { useTestServer } from '../support/use-test-server.js';

const server = await useTestServer();
const EMAIL = 'maya@example.com';

function requestCode(email = EMAIL) {
  return server.anonymous.post('/auth/code', { email });
}

async function receiveCode(email = EMAIL) {
  await getSuccessBody(requestCode(email));
  return server.mailer.getLastSignInCode(email);
}

async function receiveCodesEachMinute(codeCount: number) {
  for (let index = 0; index < codeCount; index++) {
    await receiveCode();
    server.clock.advanceTime(MINUTE_MS);
  }
}

function verifyCode(code: string, email = EMAIL) {
  return server.anonymous.post('/auth/verify', { email, code });
}

function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

describe('POST /auth/code', () => {
  it('mails a six-digit code to the trimmed, lower-cased address', async () => {
    await requestCode('  Maya@Example.COM ');

    expect(server.mailer.mails).toMatchObject([{ to: EMAIL, text: expect.stringMatching(/\b\d{6}\b/) }]);
  });

  it.each(['maya', 'maya@example.com\nBcc: other@example.com'])('refuses the address %j', async (email) => {
    expect(await requestCode(email)).toMatchObject({
      status: 400,
      body: { fieldErrors: { email: 'must be an email address' } },
    });
  });

  it('returns 429 with nextAllowedAt within 30 seconds of the last code', async () => {
    await receiveCode();
    server.clock.advanceTime(29 * SECOND_MS);

    expect(await requestCode()).toMatchObject({
      status: 429,
      body: { code: 'code_limit_reached', nextAllowedAt: '2027-04-05T06:00:30.000Z' },
    });
  });

  it('returns 429 for the sixth code in one hour', async () => {
    await receiveCodesEachMinute(5);

    expect(await requestCode()).toMatchObject({
      status: 429,
      body: { nextAllowedAt: '2027-04-05T07:00:00.000Z' },
    });
  });

  it('returns 503 mail_unavailable when the mailer fails', async () => {
    server.mailer.isFailing = true;

    expect(await requestCode()).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
  });

  it('does not count a code that was not sent', async () => {
    server.mailer.isFailing = true;
    await requestCode();
    server.mailer.isFailing = false;

    expect(await requestCode()).toMatchObject({ status: 204 });
  });
});

describe('POST /auth/verify', () => {
  it('returns a token and no account for a new address', async () => {
    const response = await verifyCode(await receiveCode());

    expect(response).toMatchObject({ status: 200, body: { token: expect.any(String), account: null } });
  });

  it('returns the account of a known address', async () => {
    const owner = await createTestOwner(server);

    const response = await verifyCode(await receiveCode(owner.email), owner.email);

    expect(response.body.account).toMatchObject({ id: owner.id, role: 'owner' });
  });

  it('accepts a code that is pasted with a space', async () => {
    const code = await receiveCode();

    expect(await verifyCode(`${code.slice(0, 3)} ${code.slice(3)}`)).toMatchObject({ status: 200 });
  });

  it('returns 400 code_incorrect for a wrong code', async () => {
    const code = await receiveCode();

    expect(await verifyCode(getWrongCode(code))).toMatchObject({
      status: 400,
      body: { code: 'code_incorrect' },
    });
  });

  it.each([
    [4, { status: 200 }],
    [5, { status: 400, body: { code: 'code_attempts_exceeded' } }],
  ])('answers the right code after %i concurrent wrong ones with %j', async (attemptCount, expected) => {
    const code = await receiveCode();
    await Promise.all(Array.from({ length: attemptCount }, () => verifyCode(getWrongCode(code))));

    expect(await verifyCode(code)).toMatchObject(expected);
  });

  it('refuses a code after 10 minutes', async () => {
    const code = await receiveCode();
    server.clock.advanceTime(10 * MINUTE_MS);

    expect(await verifyCode(code)).toMatchObject({ status: 400, body: { code: 'code_expired' } });
  });

  it('refuses a code that was already used', async () => {
    const code = await receiveCode();
    await verifyCode(code);

    expect(await verifyCode(code)).toMatchObject({ status: 400, body: { code: 'code_expired' } });
  });

  it('refuses a code that a newer one replaced', async () => {
    const oldCode = await receiveCode();
    server.clock.advanceTime(30 * SECOND_MS);
    await receiveCode();

    expect(await verifyCode(oldCode)).toMatchObject({ status: 400, body: { code: 'code_incorrect' } });
  });
});

it('purges codes that are more than one hour old', async () => {
  await receiveCode();
  server.clock.advanceTime(HOUR_MS + 1);

  await server.runJobs();

  expect(await server.database.query('SELECT id FROM sign_in_codes')).toEqual([]);
});
