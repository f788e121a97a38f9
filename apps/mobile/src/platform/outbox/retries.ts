import { ApiError } from '@spotter/domain/api/errors';
import { MINUTE_MS } from '@spotter/domain/time/units';

const MAX_RETRIES = 3;
const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = MINUTE_MS;

/** Nothing is wrong with the item, so it waits for as long as it takes. */
const WAITED_OUT = ['offline', 'unauthorized', 'rate_limited', 'unavailable', 'update_required'];
const RETRIED = ['internal', 'upload_failed', 'upload_incomplete'];

export const codeOf = (error: unknown) => (error instanceof ApiError ? error.code : 'offline');

/** `attempts` includes the one that has just failed. */
export const givesUp = (code: string, attempts: number) =>
  !WAITED_OUT.includes(code) && (!RETRIED.includes(code) || attempts > MAX_RETRIES);

export const isWaitedOut = (code: string) => WAITED_OUT.includes(code);

/** With jitter, so that the phones at one fence do not all come back at once. */
export const backOffMs = (attempts: number) =>
  Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** (attempts - 1)) * (0.5 + Math.random() / 2);

/** Ends early when the signal fires. */
export const pause = (ms: number, signal: AbortSignal) =>
  new Promise<void>((resolve) => {
    const timer = setTimeout(end, signal.aborted ? 0 : ms);
    signal.addEventListener('abort', end);
    function end() {
      clearTimeout(timer);
      signal.removeEventListener('abort', end);
      resolve();
    }
  });
