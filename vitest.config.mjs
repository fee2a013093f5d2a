import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        // In process, on SQLite, or on the PostgreSQL server that TEST_DATABASE_URL names.
        test: {
          name: 'server',
          include: ['{apps/server,packages/*}/src/**/*.test.ts'],
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
      {
        // The built command, in processes of its own. Needs TEST_DATABASE_URL.
        test: {
          name: 'system',
          include: ['apps/server/test/system/**/*.test.ts'],
          testTimeout: 300_000,
          hookTimeout: 300_000,
          fileParallelism: false,
        },
      },
    ],
  },
});
