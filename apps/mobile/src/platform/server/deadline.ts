/** Longer than the server lets a statement or a vendor take. */
export const DEADLINE_MS = 35_000;

/**
 * Ends `work` after `ms` or when `signal` fires, whether or not it listens. At an airport fence a phone often shows a
 * network that carries nothing, and Android's HTTP client would wait for ever.
 */
export function withDeadline<Result>(
  ms: number,
  signal: AbortSignal | null | undefined,
  work: (signal: AbortSignal) => Promise<Result>,
) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, signal?.aborted ? 0 : ms);
  signal?.addEventListener('abort', abort);
  return new Promise<Result>((resolve, reject) => {
    controller.signal.addEventListener('abort', () => reject(new Error('No answer came in time.')));
    if (!signal?.aborted) work(controller.signal).then(resolve, reject);
  }).finally(() => {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  });
}

/** For a short answer, which is read whole within the deadline. */
export const fetchInTime = (input: Parameters<typeof fetch>[0], init: RequestInit = {}, ms = DEADLINE_MS) =>
  withDeadline(ms, init.signal, async (signal) => {
    const response = await fetch(input, { ...init, signal });
    return new Response((await response.text()) || null, {
      status: response.status,
      headers: response.headers,
    });
  });
