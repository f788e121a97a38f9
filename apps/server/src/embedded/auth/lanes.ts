import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { defineService } from '../../core/context.ts';
import { Refusal } from './call.ts';

const MAX_WAITING = 500;
/** Node has four threads for such work, and files and pictures need some. */
const HASHES_AT_ONCE = availableParallelism() >= 8 ? 2 : 1;
const COUNTS_AT_ONCE = 2;

/** A rush waits in line, so that it takes neither all cores nor all of the API's connections. */
export const lanes = defineService(() => {
  const cores = pLimit(HASHES_AT_ONCE);

  function hashingLane() {
    const lane = pLimit(HASHES_AT_ONCE);
    return async <Result>(work: () => Promise<Result>) => {
      if (lane.pendingCount >= MAX_WAITING)
        throw new Refusal(503, 'unexpected_failure', 'Too many are signing in just now. Try again.');
      return lane(() => cores(work));
    };
  }

  // The two that hash take turns, so members who sign in do not wait behind all newcomers.
  return { newcomers: hashingLane(), members: hashingLane(), counting: pLimit(COUNTS_AT_ONCE) };
});
