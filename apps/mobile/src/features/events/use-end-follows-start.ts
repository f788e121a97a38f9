import { useEffect, useEffectEvent } from 'react';
import type { UseFormReturn } from 'react-hook-form';

interface WallClock {
  day: string;
  time: string;
}

interface Span {
  startsAt: WallClock;
  endsAt: WallClock;
}

/** Read as UTC, so that 10:00 to 14:00 stays that across a change of the clocks. NaN while it is half typed. */
const msOf = ({ day, time }: WallClock) =>
  /^\d{4}-\d\d-\d\d$/.test(day) && /^\d\d:\d\d$/.test(time) ? Date.parse(`${day}T${time}Z`) : NaN;

function wallClockAt(ms: number): WallClock {
  const text = new Date(ms).toISOString();
  return { day: text.slice(0, 10), time: text.slice(11, 16) };
}

/** An event keeps its length when its start moves, until the member sets the end themselves. */
export function useEndFollowsStart<Values extends Span>(
  form: Pick<UseFormReturn<Values>, 'subscribe' | 'getValues'>,
  setEnd: (end: WallClock) => void,
) {
  const { subscribe, getValues } = form;
  const moveEnd = useEffectEvent(setEnd);
  useEffect(() => {
    let end = msOf(getValues().endsAt);
    const length = end - msOf(getValues().startsAt);
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        const moved = msOf(values.startsAt) + length;
        if (msOf(values.endsAt) !== end || Number.isNaN(moved) || moved === end) return;
        end = moved;
        moveEnd(wallClockAt(moved));
      },
    });
  }, [subscribe, getValues]);
}
