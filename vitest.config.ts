import { defineConfig } from 'vitest/config';

const REAL_DATA = '**/*.real.test.ts';
const withDatabase = {
  globalSetup: 'apps/server/src/testing/global-setup.ts',
  testTimeout: 120_000,
  hookTimeout: 120_000,
};

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'domain',
          include: ['packages/**/*.test.ts'],
          exclude: [REAL_DATA, '**/node_modules'],
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'server',
          include: ['apps/server/src/**/*.test.ts'],
          exclude: [REAL_DATA],
          ...withDatabase,
        },
      },
      {
        test: { name: 'real', include: [`{apps/server,packages/domain}/src/${REAL_DATA}`], ...withDatabase },
      },
    ],
  },
});
