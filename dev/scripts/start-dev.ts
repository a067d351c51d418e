// `npm run dev`: starts the server's dev entry, Metro for a phone, and the browser preview.
import { networkInterfaces } from 'node:os';

import { type CloseEvent, concurrently } from 'concurrently';

import { checkPortIsFree, checkPostgres, checkServerPackages } from './check-prerequisites';

const VIRTUAL_INTERFACE_PATTERN = /^(br-|bridge|docker|tun|utun|veth|vEthernet|virbr|vmnet)/;

const PORT = process.env.PORT ?? '3000';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';
const LAN_ADDRESS = process.env.LAN_ADDRESS ?? findLanAddress();
const EXPO_PUBLIC_API_URL = process.env.EXPO_PUBLIC_API_URL ?? `http://${LAN_ADDRESS}:${PORT}`;

/** Returns the address at which a phone on the same network reaches this computer. */
function findLanAddress(): string {
  const lanInterface = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanInterface?.address ?? 'localhost';
}

async function checkPrerequisites(): Promise<void> {
  checkServerPackages();
  await checkPostgres(process.env.DATABASE_URL);
  await checkPortIsFree('PORT', PORT);
  await checkPortIsFree('METRO_PORT', METRO_PORT);
  await checkPortIsFree('PREVIEW_PORT', PREVIEW_PORT);
}

await checkPrerequisites().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

console.log(`
  Browser preview  http://localhost:${PREVIEW_PORT}
  Phone            exp://${LAN_ADDRESS}:${METRO_PORT}
  API              ${EXPO_PUBLIC_API_URL}
`);

const expoEnvironment = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  REACT_NATIVE_PACKAGER_HOSTNAME: LAN_ADDRESS,
};

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run dev --prefix server', env: { PORT } },
    {
      name: 'metro',
      command: `expo start --port ${METRO_PORT}`,
      env: { ...expoEnvironment, EXPO_PUBLIC_API_URL },
    },
    {
      name: 'preview',
      command: `expo start dev --port ${PREVIEW_PORT}`,
      env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: `http://localhost:${PORT}` },
    },
  ],
  // Metro prints its QR code only to a terminal, so its output must not pass through a pipe.
  { raw: true, hide: ['preview'], killOthersOn: ['failure', 'success'] },
);

await result.catch((closeEvents: CloseEvent[]) => {
  const failures = closeEvents.filter(({ killed, exitCode }) => !killed && exitCode !== 0);
  for (const { command, exitCode } of failures) {
    console.error(`"${command.command}" exited with ${exitCode}`);
    process.exitCode = 1;
  }
});
