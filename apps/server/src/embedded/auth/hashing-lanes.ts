import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { defineService } from '../../core/context.ts';
import { Refusal } from './call.ts';

const MAX_WAITING = 500;

function lane() {
  // Node has four threads for such work, and files and pictures need some.
  const limit = pLimit(availableParallelism() >= 8 ? 2 : 1);
  return <Result>(work: () => Promise<Result>) => {
    if (limit.pendingCount >= MAX_WAITING)
      throw new Refusal(503, 'unexpected_failure', 'Too many are signing in just now. Try again.');
    return limit(work);
  };
}

/** A password takes a core for 60 ms, so a rush waits in line. Members who sign in do not wait behind newcomers. */
export const hashingLanes = defineService(() => ({ newcomers: lane(), members: lane() }));
