import { runSteps, type Step } from './steps.ts';

const ACCEPTANCE = 'acceptance \\d+:';

const vitest = (name: string, ...projects: string[]): Step => ({
  name,
  command: ['vitest', 'run', ...projects.map((project) => `--project=${project}`), '--maxWorkers=2'],
  cores: 2,
});
const journeys = (name: string, ...args: string[]): Step => ({
  name,
  command: ['node', 'scripts/e2e.ts', ...args],
  cores: 2,
});

// The longest steps come first, so that the short ones fill the gaps.
const SUITES: Record<string, Step[]> = {
  quick: [
    journeys('acceptance checks', '--grep', ACCEPTANCE),
    vitest('domain and server', 'domain', 'server', 'devices'),
    { name: 'iOS and Android presets', command: ['jest', '--maxWorkers=2'], folder: 'apps/mobile', cores: 2 },
    { name: 'lint', command: ['eslint', '.', '--max-warnings=0'] },
    { name: 'app types', command: ['tsc', '-p', 'apps/mobile'] },
    { name: 'server types', command: ['tsc', '-p', '.'] },
    { name: 'unused code', command: ['knip', '--no-progress'] },
    { name: 'import rules', command: ['depcruise', 'apps/server/src', 'apps/mobile/src', 'packages'] },
    { name: 'settings reference', command: ['node', 'scripts/settings-reference.ts', '--verify'] },
    { name: 'format', command: ['prettier', '--check', '--log-level=warn', '.'] },
  ],
  full: [
    journeys('other journeys', '--grep-invert', ACCEPTANCE),
    vitest('builds, hosting, faults and the API in Deno', 'full', 'deno'),
  ],
  real: [
    { name: 'alert scenarios', command: ['node', '../shared/scenarios/check.mjs'] },
    {
      name: 'more alert scenarios',
      command: ['node', '../shared/scenarios/check.mjs', '../shared/scenarios/more'],
    },
    { name: 'logbooks', command: ['node', '../shared/logbooks/check.mjs'] },
    { name: 'odd logbooks', command: ['node', '../shared/logbooks/check.mjs', '../shared/logbooks/more'] },
    { name: 'forecasts', command: ['node', '../shared/forecast/check.mjs'] },
    { name: 'photos', command: ['node', '../shared/photos/check.mjs'], cores: 2 },
    vitest('real files and API descriptions', 'real'),
    journeys('journeys with real files', '--pass-with-no-tests', '.real.spec.ts'),
  ],
};

const [suite = 'quick', ...wanted] = process.argv.slice(2);
const steps = SUITES[suite] ?? [];
const chosen = steps.filter(({ name }) => wanted.length === 0 || wanted.some((word) => name.includes(word)));
if (chosen.length === 0) {
  console.error(`No step has that in its name. There are: ${steps.map(({ name }) => name).join('; ')}.`);
  process.exit(2);
}

// Tests must never reach a database or a service that this shell is set up for.
delete process.env.DATABASE_URL;
process.env.OFFLINE = '1';

const failed = await runSteps(chosen);
console.log(failed.length === 0 ? 'All passed.' : `Failed: ${failed.join('; ')}.`);
process.exitCode = failed.length === 0 ? 0 : 1;
