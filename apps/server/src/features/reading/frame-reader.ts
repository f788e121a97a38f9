import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import type { Inscription } from '@spotter/domain/reading/picture/inscription';
import { defineService } from '../../core/context.ts';

export type ReaderAnswer = { inscriptions: Inscription[] } | { fault: string };

/** Long, since the reader only gets the processor when nothing else wants it. */
const DEADLINE_MS = 5 * 60_000;
/** The models and their buffers hold half a gigabyte, so the process goes when a batch is over. */
const IDLE_MS = 20_000;

function startChild() {
  const child = fork(new URL('./reader-child.ts', import.meta.url), {
    serialization: 'advanced',
    execArgv: [],
  });
  if (child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
  child.unref();
  child.channel?.unref();
  return child;
}

async function ask(child: ChildProcess, frame: Uint8Array) {
  const over = new AbortController();
  const deadline = setTimeout(() => child.kill('SIGKILL'), DEADLINE_MS);
  try {
    child.send(frame);
    const [answer] = (await Promise.race([
      once(child, 'message', over),
      once(child, 'exit', over).then((how) => [{ fault: `The reader ended with ${how.join('')}.` }]),
    ])) as [ReaderAnswer];
    if ('fault' in answer) throw new Error(answer.fault);
    return answer.inscriptions;
  } finally {
    clearTimeout(deadline);
    over.abort();
  }
}

/** Reads one frame at a time, in a process with one thread and the lowest priority. */
export const frameReader = defineService(() => {
  let child: ChildProcess | undefined;
  let idle: NodeJS.Timeout | undefined;
  return {
    async read(frame: Uint8Array) {
      clearTimeout(idle);
      const reader = (child = child?.connected && !child.killed ? child : startChild());
      return ask(reader, frame).finally(() => (idle = setTimeout(() => reader.kill(), IDLE_MS).unref()));
    },
  };
});
