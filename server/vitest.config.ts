import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['src/**/*.test.ts', 'test/**/*.test.ts'],
    // Each file has its own server and database, so files can share a worker's loaded modules.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 180_000,
  },
});
