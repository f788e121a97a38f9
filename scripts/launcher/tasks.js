import { existsSync, readFileSync } from 'node:fs';
import { isCheckout } from './places.js';

const SERVER = ['postgres', 'ffmpeg'];
const BROWSER = [...SERVER, 'chromium'];

function hasDatabaseUrl() {
  return (
    process.env.DATABASE_URL || (existsSync('.env') && /^DATABASE_URL=./m.test(readFileSync('.env', 'utf8')))
  );
}

function cliNeeds(args) {
  const command = args.find((arg) => !arg.startsWith('-')) ?? 'help';
  const onlyPrints = ['help', 'check-flights', 'logbook'].includes(command);
  if (onlyPrints || args.includes('--help') || args.includes('-h')) return [];
  const usesPostgres =
    ['start', 'backup', 'restore', 'replay'].includes(command) ||
    args.includes('--demo') ||
    !hasDatabaseUrl();
  const usesFfmpeg = ['start', 'serve', 'worker', 'doctor'].includes(command);
  return [...(usesPostgres ? ['postgres'] : []), ...(usesFfmpeg ? ['ffmpeg'] : [])];
}

/** Each task's entry file, and the programs that it needs besides Node. */
export const tasks = {
  cli: { entry: isCheckout ? 'apps/server/src/cli/main.ts' : 'dist/server/main.js', needs: cliNeeds },
  test: {
    entry: 'scripts/test.ts',
    needs: ([suite]) => (suite === 'full' ? [...BROWSER, 'pgbouncer'] : BROWSER),
  },
  e2e: { entry: 'scripts/e2e.ts', needs: () => BROWSER },
  screenshot: { entry: 'scripts/screenshot.ts', needs: () => BROWSER },
  bench: { entry: 'scripts/bench.ts', needs: () => BROWSER },
  dev: { entry: 'scripts/dev.ts', needs: () => SERVER },
  build: { entry: 'scripts/build.ts', needs: () => [] },
  'settings-reference': { entry: 'scripts/settings-reference.ts', needs: () => [] },
  'reference-data': { entry: 'scripts/reference-data/generate.ts', needs: () => [] },
  migration: { entry: 'scripts/migration.ts', needs: () => ['postgres'] },
  'database-types': { entry: 'scripts/database-types.ts', needs: () => ['postgres'] },
};
