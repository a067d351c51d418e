import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['src/**/*.test.ts', 'test/**/*.test.ts'],
    // Each file has its own server and database, so files can share a worker's loaded modules.
    isolate: false,
    // A worker runs up to two servers with 10 connections each, and PostgreSQL's default limit is 100.
    maxWorkers: Math.min(availableParallelism(), 4),
    restoreMocks: true,
    testTimeout: 30_000,
    hookTimeout: 180_000,
  },
});
