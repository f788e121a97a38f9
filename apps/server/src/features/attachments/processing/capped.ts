import { execFile, type ExecFileException, type ExecFileOptions } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { FileRefusal } from './refusal.ts';

export interface Caps {
  seconds: number;
  megabytes: number;
}

const WATCH_MS = 50;

/** Only Linux tells it. Elsewhere a program has just its deadline. */
async function peakMegabytes(pid: number | undefined) {
  const status = await readFile(`/proc/${pid}/status`, 'utf8').catch(() => '');
  return Number(/^VmHWM:\s*(\d+)/m.exec(status)?.[1] ?? 0) / 1024;
}

/** Runs a program on a member's file and gives its output. Past a cap it is killed, and the file is refused. */
export async function runCapped(
  program: string,
  args: string[],
  { seconds, megabytes }: Caps,
  { env, signal }: Pick<ExecFileOptions, 'env' | 'signal'> = {},
) {
  const running = promisify(execFile)(program, args, {
    timeout: seconds * 1000,
    killSignal: 'SIGKILL',
    encoding: 'buffer',
    env: { ...process.env, ...env },
    maxBuffer: 64 * 2 ** 20,
  });
  const kill = () => running.child.kill('SIGKILL');
  // execFile's own `signal` would not wait for the program's end.
  signal?.addEventListener('abort', kill);
  const watch = setInterval(async () => {
    if ((await peakMegabytes(running.child.pid)) > megabytes) kill();
  }, WATCH_MS);
  try {
    return (await running).stdout;
  } catch (error) {
    throw (error as ExecFileException).killed ? new FileRefusal('processing_failed', error) : error;
  } finally {
    clearInterval(watch);
  }
}
