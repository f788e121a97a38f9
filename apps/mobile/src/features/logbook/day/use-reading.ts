import { evidenceOf, type Evidence } from '@spotter/domain/reading/picture/evidence';
import { identify, isSure } from '@spotter/domain/reading/picture/identify';
import type { Inscription } from '@spotter/domain/reading/picture/inscription';
import { useEffect, useRef, useState } from 'react';
import { READ_LANES, readFrame } from '@/features/reading';
import { inLanes } from '../in-lanes';
import type { DayBurst } from './types';

export type ReadingState =
  | { step: 'idle' | 'done' }
  | { step: 'reading'; done: number; total: number }
  | { step: 'failed'; error: unknown };

/** The middle frame is mostly side-on. Where that is not enough, the others show the aircraft from other angles. */
const SHARES_OF_BURST = [0.5, 0.8, 0.2];

const framesToRead = ({ frames }: DayBurst) =>
  new Set(SHARES_OF_BURST.flatMap((share) => frames[Math.floor(share * frames.length)] ?? []));

/** Reads the bursts' pictures once the member asks for it. After a stop or a failure, it goes on where it was. */
export function useReading() {
  const [evidence, setEvidence] = useState<ReadonlyMap<DayBurst, Evidence>>(new Map());
  const [state, setState] = useState<ReadingState>({ step: 'idle' });
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  async function readBurst(burst: DayBurst, signal: AbortSignal) {
    const inscriptions: Inscription[] = [];
    let read = evidenceOf(inscriptions);
    for (const frame of framesToRead(burst)) {
      inscriptions.push(...(await readFrame(frame, signal)));
      if (signal.aborted) return;
      read = evidenceOf(inscriptions);
      if (isSure(identify(read)[0])) break;
    }
    setEvidence((before) => new Map(before).set(burst, read));
  }

  async function start(bursts: DayBurst[]) {
    const { signal } = (running.current = new AbortController());
    let done = 0;
    async function work(burst: DayBurst) {
      await readBurst(burst, signal);
      done += 1;
      if (!signal.aborted) setState({ step: 'reading', done, total: bursts.length });
    }
    setState({ step: 'reading', done, total: bursts.length });
    const outcome = await inLanes(bursts, READ_LANES, signal, work).then(
      (): ReadingState => ({ step: 'done' }),
      (error: unknown): ReadingState => ({ step: 'failed', error }),
    );
    if (!signal.aborted) setState(outcome);
  }

  function stop() {
    running.current?.abort();
    setState({ step: 'idle' });
  }

  return { evidence, state, start, stop };
}
