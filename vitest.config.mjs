import { defineConfig } from 'vitest/config';

const patience = { testTimeout: 300_000, hookTimeout: 300_000 };
const withPostgres = { globalSetup: 'apps/server/test/postgres.ts' };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'server', include: ['{apps/server,packages/*}/src/**/*.test.ts'], ...patience } },
      // The same tests of the server, so that the two engines never drift.
      { test: { name: 'postgres', include: ['apps/server/src/**/*.test.ts'], ...patience, ...withPostgres } },
      // The built command, in processes of its own.
      { test: { name: 'system', include: ['apps/server/test/system/*.test.ts'], ...patience, ...withPostgres } },
      { test: { name: 'prebuild', include: ['apps/mobile/test/prebuild.spec.ts'], ...patience } },
      { test: { name: 'package', include: ['apps/server/test/package.test.ts'], testTimeout: 1_200_000 } },
    ],
  },
});
