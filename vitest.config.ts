import { defineConfig } from 'vitest/config';

const REAL_DATA = '**/*.real.test.ts';
const SLOW = '**/*.full.test.ts';
const RUN_AGAIN_IN_DENO = 'account,friends,moderation,posts,feed,spots,locations,chat,forum,events,polls';
const withDatabase = {
  globalSetup: 'apps/server/src/testing/global-setup.ts',
  setupFiles: 'apps/server/src/testing/file-setup.ts',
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
          exclude: [REAL_DATA, SLOW],
          ...withDatabase,
        },
      },
      {
        test: {
          name: 'devices',
          include: ['apps/mobile/src/**/*.server.test.ts'],
          // Each simulated device needs its own copy of the library's state.
          server: { deps: { inline: [/@tanstack/] } },
          ...withDatabase,
        },
      },
      {
        test: {
          name: 'full',
          include: [`apps/server/src/${SLOW}`],
          ...withDatabase,
          testTimeout: 300_000,
          hookTimeout: 300_000,
        },
      },
      {
        test: {
          name: 'deno',
          include: [`apps/server/src/features/{${RUN_AGAIN_IN_DENO}}/*.test.ts`],
          exclude: [REAL_DATA, SLOW],
          // Only where it is asked for by name, so that a plain run of these files stays quick.
          ...(!process.argv.includes('--project=deno') && { include: [] }),
          env: { API_IN_DENO: '1' },
          ...withDatabase,
        },
      },
      {
        test: { name: 'real', include: [`{apps/server,packages/domain}/src/${REAL_DATA}`], ...withDatabase },
      },
    ],
  },
});
