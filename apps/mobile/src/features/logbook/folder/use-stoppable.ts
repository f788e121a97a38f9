import { useEffect, useRef, useState } from 'react';

type Status = 'idle' | 'running' | 'stopped' | 'failed' | 'done';

/** Long work, which ends when it is told to or its screen goes. */
export function useStoppable() {
  const [state, setState] = useState<{ status: Status; error?: unknown }>({ status: 'idle' });
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  function start(work: (signal: AbortSignal) => Promise<unknown>) {
    if (running.current) return;
    const { signal } = (running.current = new AbortController());
    setState({ status: 'running' });
    function end(outcome: typeof state) {
      running.current = undefined;
      setState(signal.aborted ? { status: 'stopped' } : outcome);
    }
    work(signal).then(
      () => end({ status: 'done' }),
      (error: unknown) => end({ status: 'failed', error }),
    );
  }

  return { ...state, start, stop: () => running.current?.abort() };
}
