import type { Place } from './place.ts';

/** Opening hours worked out ahead for the time from `from` to `to`. All in epoch milliseconds. */
export interface OpeningSchedule {
  from: number;
  to: number;
  spans: [start: number, end: number, state: 'open' | 'unknown'][];
}

export function openingAt(schedule: OpeningSchedule | null, now: Date): Place['opening'] {
  const time = now.getTime();
  if (!schedule || time < schedule.from || time >= schedule.to) return null;
  const next = schedule.spans.find(([, end]) => time < end);
  if (!next) return { open: false, until: null };
  const [start, end, state] = next;
  if (time < start) return { open: false, until: state === 'open' ? new Date(start).toISOString() : null };
  return state === 'open'
    ? { open: true, until: end < schedule.to ? new Date(end).toISOString() : null }
    : null;
}
