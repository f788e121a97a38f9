import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Environment } from '../core/settings/index.ts';
import { projectRoot } from '../embedded/project.ts';

const CLI = [
  process.execPath,
  `--import=${new URL('outside-calls.ts', import.meta.url)}`,
  join(projectRoot, 'apps/server/src/cli/main.ts'),
];
const READY = /^Ready on (.+)|^The worker is running/;

interface Options {
  program?: string[];
  cwd?: string;
  /** Keeps its log out of ours. */
  quiet?: boolean;
}

/** No setting of the shell gets through, and outside the project's folder there is no `.env`. */
function spawnCli(
  args: string[],
  settings: Environment,
  { program = CLI, cwd = join(projectRoot, 'scripts') }: Options,
) {
  const { PATH, HOME, TMPDIR, NODE_COMPILE_CACHE, GLIBC_TUNABLES } = process.env;
  const fromLauncher = { NODE_COMPILE_CACHE, GLIBC_TUNABLES };
  const [file = '', ...first] = program;
  const env = { PATH, HOME, TMPDIR, ...fromLauncher, PORT: '0', OFFLINE: '1', ...settings };
  const child = spawn(file, [...first, ...args], { cwd, env, stdio: ['ignore', 'pipe', 'pipe', 'ipc'] });
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr'] as const) {
    child[name]?.setEncoding('utf8').on('data', (text: string) => (output[name] += text));
  }
  return { child, output };
}

export async function runCli(args: string[], settings: Environment = {}, options: Options = {}) {
  const { child, output } = spawnCli(args, settings, options);
  const [code] = await once(child, 'close');
  return { code: code as number, ...output };
}

/** Runs `start`, `serve`, `api` or `worker` as a process of its own, on a free port, and waits until it is ready. */
export async function startServerProcess(command: string, settings: Environment, options: Options = {}) {
  const { child, output } = spawnCli(command.split(' '), settings, options);
  if (!options.quiet) child.stderr?.pipe(process.stderr, { end: false });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout as NodeJS.ReadableStream).on('line', (line) => {
      const ready = READY.exec(line);
      if (ready) resolve(ready[1] ?? '');
    });
    child.once('close', () => reject(new Error(`"${command}" ended before it was ready:\n${output.stderr}`)));
  });

  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return (await exited)[0] as number | null;
  }
  return {
    url,
    pid: child.pid as number,
    output,
    stop,
    [Symbol.asyncDispose]: async () => void (await stop()),
  };
}
