import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Environment } from '../core/settings/index.ts';
import { projectRoot } from '../embedded/project.ts';

// npm's wrapper passes no signal on, so the program itself is run.
const denoProgram = () =>
  execFileSync(join(projectRoot, 'node_modules/.bin/deno'), ['eval', 'console.log(Deno.execPath())'], {
    encoding: 'utf8',
    env: { ...process.env, DENO_NO_UPDATE_CHECK: '1' },
  }).trim();

/** Runs a file that calls `Deno.serve` in real Deno, on a free port, with no right to start programs or native code. */
export async function serveInDeno(file: string, environment: Environment) {
  const rights = [
    '--allow-net=127.0.0.1,localhost',
    '--allow-env',
    '--allow-read',
    '--allow-write',
    '--allow-sys',
  ];
  const child = spawn(denoProgram(), ['run', '--no-lock', '--no-prompt', ...rights, file], {
    cwd: join(file, '..'),
    env: {
      HOME: process.env.HOME,
      NO_COLOR: '1',
      DENO_NO_UPDATE_CHECK: '1',
      DENO_SERVE_ADDRESS: 'tcp:127.0.0.1:0',
      ...environment,
    },
    stdio: ['ignore', 'inherit', 'pipe'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stderr).on('line', (line) => {
      const address = /^Listening on (http:\/\/[\d.:]+)/.exec(line)?.[1];
      if (address) resolve(address);
      else console.error(line);
    });
    child.once('close', () => reject(new Error(`Deno could not serve ${file}.`)));
  });

  async function stop() {
    child.kill();
    await exited;
  }
  return { url, stop };
}
