import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { vi } from 'vitest';
import { CHILD_ENVIRONMENT } from '../support/child-environment.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../../', import.meta.url));
const RELEASE_PATHS = [
  'package.json',
  'tsconfig.json',
  'tsconfig.build.json',
  'src',
  'migrations',
  'geodata',
];
const START_TIMEOUT_MS = 60_000;

type Settings = Record<string, string | undefined>;

/** Builds a copy of the server that has neither dev/ nor test/. */
export async function createProductionBuild() {
  const directory = await mkdtemp(join(tmpdir(), 'tailwell-build-'));
  for (const path of RELEASE_PATHS) {
    await cp(join(SERVER_DIRECTORY, path), join(directory, path), { recursive: true });
  }
  await symlink(join(SERVER_DIRECTORY, 'node_modules'), join(directory, 'node_modules'));
  const manifest = JSON.parse(await readFile(join(directory, 'package.json'), 'utf8'));

  async function runScript(scriptArguments: string[], settings: Settings = {}) {
    const npmArguments = ['run', '--silent', '--no-update-notifier', ...scriptArguments];
    const { exitCode, outputLines } = startProcess(directory, 'npm', npmArguments, settings);
    return { exitCode: await exitCode, output: outputLines.join('\n') };
  }

  async function runScriptOrThrow(scriptArguments: string[], settings?: Settings) {
    const { exitCode, output } = await runScript(scriptArguments, settings);
    if (exitCode !== 0) {
      throw new Error(`npm run ${scriptArguments.join(' ')} exited with ${exitCode}:\n${output}`);
    }
  }

  /** Runs the command of the start script without npm, so that a signal reaches the server itself. */
  async function startServer(settings: Settings) {
    const [program, ...programArguments] = manifest.scripts.start.split(' ');
    const { child, exitCode, outputLines } = startProcess(directory, program, programArguments, settings);
    const url = await vi.waitFor(() => getListeningUrl(outputLines.join('\n')), START_TIMEOUT_MS);
    return {
      url,
      outputLines,
      /** Sends SIGTERM and resolves with the exit code. */
      stopServer() {
        child.kill('SIGTERM');
        return exitCode;
      },
    };
  }

  await runScriptOrThrow(['build']);
  return {
    directory,
    manifest,
    runScript,
    runScriptOrThrow,
    startServer,
    removeBuild: () => rm(directory, { recursive: true }),
  };
}

function startProcess(directory: string, program: string, programArguments: string[], settings: Settings) {
  const child = spawn(program, programArguments, {
    cwd: directory,
    env: { ...CHILD_ENVIRONMENT, ...settings },
  });
  const outputLines: string[] = [];
  for (const stream of [child.stdout, child.stderr]) {
    createInterface(stream).on('line', (line) => outputLines.push(line));
  }
  return { child, outputLines, exitCode: once(child, 'close').then(() => child.exitCode) };
}

function getListeningUrl(output: string) {
  const url = output.match(/Listening on (http:[^"]+)/)?.[1];
  if (!url) {
    throw new Error(`The server is not listening. Its output:\n${output}`);
  }
  return url;
}
