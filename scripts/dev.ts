import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { projectRoot } from '../apps/server/src/embedded/project.ts';
import { spawnExpo } from '../apps/server/src/embedded/web/build.ts';

const forPhone = process.argv.includes('--phone');
const demo = [
  join(projectRoot, 'apps/server/src/cli/main.ts'),
  'start',
  '--no-build',
  ...(forPhone ? ['--lan'] : []),
];
const server = spawn(process.execPath, ['--watch', '--watch-preserve-output', ...demo], {
  stdio: ['ignore', 'pipe', 'inherit'],
});

let expo: ReturnType<typeof spawnExpo> | undefined;
function stop() {
  expo?.kill();
  server.kill();
}
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP', 'disconnect']) process.on(signal, stop);
process.channel?.unref();

createInterface(server.stdout).on('line', (line) => {
  const url = /^Ready on (.+)/.exec(line)?.[1];
  console.log(url ? `The demo's server is on ${url}. It restarts when its code changes.` : line);
  if (!url || expo) return;
  const options = { stdio: 'inherit', env: { EXPO_PUBLIC_SERVER_URL: url } } as const;
  expo = spawnExpo(['start', ...(forPhone ? ['--lan', '--go'] : ['--localhost', '--web'])], options).on(
    'exit',
    stop,
  );
});
