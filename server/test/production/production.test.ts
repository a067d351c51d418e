import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { dropDatabase, getDatabaseUrl } from '../../dev/database-admin.js';
import { createApiClient, getSuccessBody, redirectClient } from '../support/api-client.js';
import { createDailyRules } from '../support/availability.js';
import { getBooking, transitionBooking } from '../support/bookings.js';
import { lockTable, POLL_OPTIONS, waitForBlockedQueries } from '../support/database-activity.js';
import { uploadTestImage } from '../support/images.js';
import { createTestPet } from '../support/pets.js';
import { startSmtpServer } from '../support/smtp-server.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { createEmptyDatabase } from '../support/test-database.js';
import { VET_PROFILE_FIELDS } from '../support/vets.js';
import { createProductionBuild } from './production-build.js';

const build = await createProductionBuild();
const smtpServer = await startSmtpServer();
const settings = {
  DATABASE_URL: await createEmptyDatabase(),
  SMTP_URL: smtpServer.url,
  MAIL_FROM: 'Tailwell <hello@tailwell.test>',
  UPLOAD_DIRECTORY: join(build.directory, 'uploads'),
  HOST: '127.0.0.1',
  PORT: '0',
};
await build.runScriptOrThrow(['migrate'], settings);
const server = await build.startServer(settings);
const anonymous = createApiClient(server.url);

afterAll(async () => {
  await server.stopServer();
  await smtpServer.stopServer();
  await dropDatabase(settings.DATABASE_URL);
  await build.removeBuild();
});

async function signUp(role: string) {
  const email = `${randomUUID()}@example.com`;
  await getSuccessBody(anonymous.post('/auth/code', { email }));
  const code = smtpServer.listHeaderValues('Subject').at(-1)?.slice(0, 6);
  const { token } = await getSuccessBody(anonymous.post('/auth/verify', { email, code }));
  const client = createApiClient(server.url, token);
  const { id } = await getSuccessBody(
    client.post('/me', { role, name: 'Sam Reed', timeZone: 'Europe/Berlin' }),
  );
  return { ...client, id, email, code };
}

async function signUpBookableVet() {
  const vet = await signUp('vet');
  const licencePhotoPath = await uploadTestImage(vet, 'licence');
  await getSuccessBody(vet.put('/me/vet-profile', { ...VET_PROFILE_FIELDS, licencePhotoPath }));
  await getSuccessBody(vet.put('/me/availability', { rules: createDailyRules() }));
  const moderator = await signUp('owner');
  await build.runScriptOrThrow(['moderator', '--', 'grant', moderator.email], settings);
  await getSuccessBody(moderator.post(`/moderation/vets/${vet.id}/verify`));
  return vet;
}

function waitForLogEntry({ headers }: { headers: Headers }) {
  const requestId = String(headers.get('x-request-id'));
  return vi.waitUntil(() => server.outputLines.find((line) => line.includes(requestId)), POLL_OPTIONS);
}

function readCompiledCode() {
  const outputDirectory = join(build.directory, 'dist');
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.js'))
    .map((path) => readFileSync(join(outputDirectory, path), 'utf8'))
    .join('\n');
}

it('lets an owner book a nearby vet, and tells the owner when the vet accepts', async () => {
  const vet = await signUpBookableVet();
  const owner = await signUp('owner');
  const pet = await createTestPet(owner);
  await getSuccessBody(owner.put('/me/device-token', { deviceToken: 'phone' }));
  const pushMessage = waitForEvent(await connectSocket(owner), 'push:message');

  const { items: cities } = await getSuccessBody(owner.get('/cities?query=Berlin'));
  const { items: vets } = await getSuccessBody(
    owner.get(`/vets?lat=${cities[0].lat}&lng=${cities[0].lng}&radius=10`),
  );
  // The clock is real, so the first slot can pass the minimum lead time before it is requested.
  const { startsAt } = vets[0].nextSlots[1];
  const booking = await getSuccessBody(
    owner.post('/bookings', { vetId: vets[0].id, petId: pet.id, startsAt }),
  );
  await getSuccessBody(transitionBooking(vet, booking.id, 'accepted'));

  expect(await getBooking(owner, booking.id)).toMatchObject({ status: 'accepted', startsAt });
  expect(await pushMessage).toMatchObject({ data: { kind: 'booking_accepted', subjectId: booking.id } });
});

it('applies no migration a second time', async () => {
  expect(await build.runScript(['migrate'], settings)).toEqual({
    exitCode: 0,
    output: 'Applied 0 migrations. The database is up to date.',
  });
});

describe('the compiled code', () => {
  it('has no test double, demo data or environment switch', () => {
    expect(readCompiledCode().match(/Fake[A-Z]\w+|seedDemoData|\/dev\/|NODE_ENV/g)).toBeNull();
  });

  it('imports only production dependencies', () => {
    const imports = readCompiledCode().matchAll(
      /^import (?:.* from )?['"](?!\.|node:)((?:@[\w.-]+\/)?[\w.-]+)/gm,
    );
    const packageNames = [...new Set(Array.from(imports, (match) => match[1]))];

    expect(packageNames).toContain('@nestjs/core');
    expect(Object.keys(build.manifest.dependencies)).toEqual(expect.arrayContaining(packageNames));
  });
});

describe('the log', () => {
  it("has an entry with the request's id, route and status", async () => {
    const response = await anonymous.get(`/pets/${randomUUID()}`);

    expect(JSON.parse(await waitForLogEntry(response))).toMatchObject({
      message: { requestId: response.headers.get('x-request-id'), route: '/pets/:id', status: 401 },
    });
  });

  it('is JSON on every line', () => {
    expect(() => server.outputLines.map((line) => JSON.parse(line))).not.toThrow();
  });

  it('has no sign-in code, token or email address', async () => {
    const owner = await signUp('owner');
    await connectSocket(owner);

    await waitForLogEntry(await owner.get('/me'));

    expect(server.outputLines.join('\n')).not.toMatch(
      new RegExp(`\\b${owner.code}\\b|${owner.token}|${owner.email}`),
    );
  });
});

describe('the start script', () => {
  it.each([
    ['SMTP_URL', 'is missing', undefined],
    ['TRUST_PROXY', 'is not an address', 'true'],
    ['UPLOAD_DIRECTORY', 'is a file', join(build.directory, 'package.json')],
    ['DATABASE_URL', 'names no database', getDatabaseUrl('tailwell_test_absent')],
  ])('exits with status 1 and no stack trace when %s %s', async (name, _description, value) => {
    expect(await build.runScript(['start'], { ...settings, [name]: value })).toEqual({
      exitCode: 1,
      output: expect.stringMatching(`^Invalid settings:\n  ${name}: .+$`),
    });
  });

  it('exits with status 1 when the database is not migrated', async () => {
    const databaseUrl = await createEmptyDatabase();
    onTestFinished(() => dropDatabase(databaseUrl));

    expect(await build.runScript(['start'], { ...settings, DATABASE_URL: databaseUrl })).toEqual({
      exitCode: 1,
      output: expect.stringContaining('npm run migrate'),
    });
  });
});

it('closes sockets, finishes a running request and exits with status 0 on SIGTERM', async () => {
  const stoppingServer = await build.startServer(settings);
  onTestFinished(() => void stoppingServer.stopServer());
  const owner = redirectClient(await signUp('owner'), stoppingServer.url);
  const disconnection = waitForEvent(await connectSocket(owner), 'disconnect');
  const { releaseLock } = await lockTable(settings.DATABASE_URL, 'pets');
  const runningRequest = owner.post('/pets', { name: 'Biscuit', species: 'dog' });
  await waitForBlockedQueries(settings.DATABASE_URL, 1);

  const exitCode = stoppingServer.stopServer();
  const disconnectReason = await disconnection;
  await releaseLock();

  // After this reason, unlike after 'io server disconnect', the client reconnects by itself.
  expect(disconnectReason).toBe('transport close');
  expect(await runningRequest).toMatchObject({ status: 201 });
  expect(await exitCode).toBe(0);
});
