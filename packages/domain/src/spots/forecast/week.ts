import { z } from 'zod';
import { airportCode, day, instant } from '../../api/schemas.ts';
import { wind } from './weather.ts';

export const WEEK_AIRPORTS = 4;

/** The weather of some daylight hours, and the runway that it makes likely. */
export const spell = z.object({
  from: instant,
  to: instant,
  sky: z.enum(['sunny', 'partly', 'cloudy', 'rain']),
  /** From 0 to 1. */
  cloud: z.number(),
  rainMm: z.number(),
  /** The highest. */
  celsius: z.number(),
  wind,
  /** The main landing runway for most of the hours. Null where it cannot be told. */
  runway: z.string().nullable(),
  /** The runway changes in these hours, or a little more wind would change it. */
  uncertain: z.boolean(),
});

/** A special livery, or a flight with a rare type, that has come on this weekday. */
export const usualArrival = z.object({
  /** Only for a livery: a flight's aircraft changes. */
  registration: z.string().nullable(),
  livery: z.string().nullable(),
  typeIcao: z.string().nullable(),
  airlineIcao: z.string().nullable(),
  from: z.string().nullable(),
  /** On the airport's clock, as `14:05`. Null where the times lie far apart. */
  time: z.string().nullable(),
  /** On how many of the weekdays that were observed. */
  days: z.number(),
  ofDays: z.number(),
});

export const weekQuery = z.object({
  airports: z
    .string()
    .regex(new RegExp(`^[A-Z]{3,4}(,[A-Z]{3,4}){0,${WEEK_AIRPORTS - 1}}$`))
    .optional()
    .describe(
      "Up to four codes with commas. Without it, the home airport, those of the member's rules, and neighbours.",
    ),
});

const airportDay = z.object({
  airport: airportCode,
  weather: spell.nullable(),
  usualLiveries: z.number(),
  usualRare: z.number(),
  /** The flights that members have tipped. */
  tips: z.number(),
});

export const week = z.object({
  airports: z.array(airportCode),
  simulated: z.boolean(),
  days: z.array(z.object({ day, airports: z.array(airportDay) })),
});

export type Spell = z.infer<typeof spell>;
export type UsualArrival = z.infer<typeof usualArrival>;
export type AirportDay = z.infer<typeof airportDay>;
export type Week = z.infer<typeof week>;

export const isWeekend = (date: string) => new Date(date).getUTCDay() % 6 === 0;

/** The weekend's day and airport with the most sun. A little more cloud is borne where more that is special comes. */
export function bestOfWeekend({ days }: Week) {
  const candidates = days
    .filter((each) => isWeekend(each.day))
    .flatMap((each) =>
      each.airports.flatMap(({ weather, ...rest }) => {
        if (!weather || weather.sky === 'rain' || weather.sky === 'cloudy') return [];
        const score = 0.03 * Math.min(10, rest.usualLiveries + rest.usualRare + rest.tips) - weather.cloud;
        return { ...rest, day: each.day, weather, score };
      }),
    );
  return candidates.sort((a, b) => b.score - a.score)[0];
}
