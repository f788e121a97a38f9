import { z } from 'zod';
import { requiredText } from '../../api/schemas.ts';
import { runwayName } from '../spot.ts';

const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
const runwayList = z.array(runwayName).min(1).max(6);

const habitHours = z
  .object({ days: z.enum(['daily', 'weekdays', 'weekend']), from: clockTime, to: clockTime })
  .refine(({ from, to }) => from !== to, {
    path: ['to'],
    message: 'The span is empty.',
    params: { code: 'empty_span' },
  });

/** One way in which an airport uses its runways. The first runway of each list is the main one. */
const runwayHabit = z.object({
  name: requiredText(40),
  arrivals: runwayList,
  departures: runwayList,
  /** The tailwind in knots, on either main runway, up to which the airport keeps to this habit. */
  maxTailwind: z.number().int().min(0).max(20),
  /** Local times at which it applies. None means always. */
  hours: z.array(habitHours).max(8),
});

/** In order of preference. */
export const runwayHabits = z.array(runwayHabit).max(12);

export type RunwayHabit = z.infer<typeof runwayHabit>;
