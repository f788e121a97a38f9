import { spawn } from 'node:child_process';
import { constants, tmpdir } from 'node:os';
import { join } from 'node:path';
import { providePackages, provideProgram, SetupError } from './install.js';
import { isCheckout, root } from './places.js';
import { runsTypeScript } from './programs.js';
import { tasks } from './tasks.js';

function setUp(needs) {
  try {
    needs.forEach((name) => provideProgram(name));
    const node = runsTypeScript(process.version) ? process.execPath : join(provideProgram('node'), 'node');
    if (isCheckout) providePackages(node);
    return node;
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

function runInChild(node, args) {
  // The channel carries nothing. It closes if this process is killed, which tells a server to stop.
  const child = spawn(node, args, { stdio: ['inherit', 'inherit', 'inherit', 'ipc'] });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => child.kill(signal));
  child.on('exit', (code, signal) => process.exit(code ?? 128 + constants.signals[signal]));
}

export function launch(name, args) {
  const task = tasks[name];
  const entry = join(root, task.entry);
  const node = setUp(task.needs(args));
  Object.assign(process.env, { DO_NOT_TRACK: '1', EXPO_NO_TELEMETRY: '1' });
  // From the first TypeScript file on, also in children: Node then never loads its compiler, which takes 30 MB.
  process.env.NODE_COMPILE_CACHE ??= join(tmpdir(), 'node-compile-cache');
  // glibc would keep what each thread has freed: 80 MB after a few photos. Told so by MALLOC_ARENA_MAX, sharp would
  // also take every core.
  process.env.GLIBC_TUNABLES ??= 'glibc.malloc.arena_max=2';
  // Both are read only when a program starts. Before 22.15, Node cannot replace itself with one.
  if (process.execve) process.execve(node, [node, entry, ...args], process.env);
  else runInChild(node, [entry, ...args]);
}
