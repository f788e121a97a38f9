import { daysAfter } from './days-after.ts';

/** The last day on which something can have been seen. Somewhere it is tomorrow already. */
export const latestDay = (now: Date | number) => daysAfter(now, 1).toISOString().slice(0, 10);

/** Takes a day or a wall-clock time. */
export const isFutureDay = (day: string, now: Date | number) => day.slice(0, 10) > latestDay(now);
