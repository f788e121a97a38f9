import { Command } from 'commander';
import project from '../../../../package.json' with { type: 'json' };
import { UserError } from '../core/user-error.ts';

type Load = () => Promise<{ default: (command: Command) => unknown }>;

// Only the command that is run gets loaded. Its file's default export adds the arguments and the action.
// prettier-ignore
const commands: [name: string, summary: string, load: Load][] = [
  ['start', 'Serve the demo community on this machine', () => import('./start.ts')],
  ['serve', 'Serve a real community: web app, API and worker', () => import('./serve.ts')],
  ['api', 'Serve the web app and the API, with no worker', () => import('./api.ts')],
  ['worker', 'Run the jobs, with no web server', () => import('./worker.ts')],
  ['migrate', 'Bring the database up to date', () => import('./migrate.ts')],
  ['admin', 'Make someone an admin, with a new account if they have none', () => import('./admin.ts')],
  ['check-flights', 'Show how the scan reads a file of flights', () => import('./check-flights.ts')],
  ['spots', 'Import spots from a file', () => import('./spots.ts')],
  ['replay', 'Run a recorded day through the scan and the alerts', () => import('./replay.ts')],
  ['legs', 'Import past flights from a file', () => import('./legs.ts')],
  ['forecast', 'Show what would have been forecast from a file of legs', () => import('./forecast.ts')],
  ['liveries', 'Import or export the livery list', () => import('./liveries.ts')],
  ['logbook', 'Check a logbook file', () => import('./logbook.ts')],
  ['photos', 'Read registrations, airports and dates from photos', () => import('./photos.ts')],
  ['import', 'Load the public tables of airports, airlines, types, aircraft and routes', () => import('./import.ts')],
  ['doctor', 'Show which provider serves each capability, and try it', () => import('./doctor.ts')],
  ['backup', 'Copy the database, media and secrets to a folder', () => import('./backup.ts')],
  ['restore', 'Bring a backup back', () => import('./restore.ts')],
];

const program = new Command('spotter')
  .description(
    'Runs and looks after a Plane Spotting Community. Settings come from the environment and .env.',
  )
  .version(project.version)
  .option('--demo', 'work on the demo, not on the real community')
  .on('option:demo', () => (process.env.DEMO = '1'))
  .showHelpAfterError('Add --help for the usage.');

const chosen = process.argv.slice(2).find((word) => commands.some(([name]) => name === word));
for (const [name, summary, load] of commands) {
  const command = program.command(name).description(summary);
  if (name === chosen) (await load()).default(command);
}

// A reader such as `head` may leave before the output ends.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

try {
  await program.parseAsync();
} catch (error) {
  const isPlain =
    error instanceof UserError || (error instanceof Error && (error.name === 'ApiError' || 'path' in error));
  console.error(isPlain ? error.message : error);
  process.exitCode = 1;
}
