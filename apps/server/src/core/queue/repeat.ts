/** Runs `work` now, every `intervalMs` and on request, never twice at once. Requests during a run share the next. */
export function repeat(intervalMs: number, work: () => Promise<unknown>, onError: (err: unknown) => void) {
  let running: Promise<unknown> = Promise.resolve();
  let waiting = false;
  function soon() {
    if (waiting) return;
    waiting = true;
    running = running.then(() => {
      waiting = false;
      return work().catch(onError);
    });
  }
  const timer = setInterval(soon, intervalMs);
  soon();

  return {
    soon,
    async stop() {
      clearInterval(timer);
      await running;
    },
  };
}
