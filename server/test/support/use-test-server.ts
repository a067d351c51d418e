import { afterAll, beforeEach } from 'vitest';
import { startTestServer, type TestServerOptions } from './test-server.js';

/** Starts one server for the test file. Each test begins with no data and the clock at TEST_START_TIME. */
export async function useTestServer(options?: TestServerOptions) {
  const server = await startTestServer(options);
  beforeEach(() => server.resetState());
  afterAll(() => server.stopServer());
  return server;
}
