import { TZDate } from '@date-fns/tz';
import type { Point } from '../../api/schemas.ts';
import { angleBetween, toRadians } from '../../geo/sphere.ts';
import type { RunwayChoice } from './advice.ts';
import type { RunwayHabit } from './habits.ts';
import type { Wind } from './weather.ts';

/** All in knots. */
const LIGHT_WIND = 5;
const MAX_CROSSWIND = 25;
const MAX_TAILWIND_ON_OTHER_RUNWAYS = 10;
const CLOSE_CALL = 2;
/** Airliners stay off runways that are much shorter than the airport's longest. */
const MAIN_RUNWAY_SHARE = 0.7;

export type Direction = 'arr' | 'dep';

/** One direction of a runway. */
export interface RunwayCourse {
  name: string;
  heading: number;
  metres: number;
  start: Point;
  end: Point;
}

export interface RunwayQuestion {
  runways: readonly RunwayCourse[];
  habits: readonly RunwayHabit[];
  wind: Wind | null;
  direction: Direction;
  at: Date;
  timeZone: string;
}

const component = (project: (radians: number) => number, wind: Wind, { heading }: RunwayCourse) =>
  wind.direction === null ? 0 : wind.knots * project(toRadians(angleBetween(wind.direction, heading)));
const tailwind = (wind: Wind, runway: RunwayCourse) => -component(Math.cos, wind, runway);
const crosswind = (wind: Wind, runway: RunwayCourse) => component(Math.sin, wind, runway);

function appliesAt({ hours }: RunwayHabit, local: TZDate) {
  const time = [local.getHours(), local.getMinutes()].map((part) => String(part).padStart(2, '0')).join(':');
  const today = local.getDay() % 6 === 0 ? 'weekend' : 'weekdays';
  return (
    hours.length === 0 ||
    hours.some(
      ({ days, from, to }) =>
        (days === 'daily' || days === today) &&
        (from < to ? from <= time && time < to : from <= time || time < to),
    )
  );
}

function byHabit(
  { runways, habits, direction, at, timeZone }: RunwayQuestion,
  wind: Wind,
): RunwayChoice | undefined {
  const named = (names: string[]) =>
    names.flatMap((name) => runways.filter((runway) => runway.name === name));
  const local = new TZDate(at, timeZone);
  const candidates = habits.flatMap((habit) => {
    const lists = { arr: named(habit.arrivals), dep: named(habit.departures) };
    const main = [lists.arr[0], lists.dep[0]].filter((runway) => runway !== undefined);
    if (main.length < 2) return [];
    return {
      habit,
      inUse: lists[direction].filter(
        (runway, i) => i === 0 || tailwind(wind, runway) <= MAX_TAILWIND_ON_OTHER_RUNWAYS,
      ),
      reserve: habit.maxTailwind - Math.max(...main.map((runway) => tailwind(wind, runway))),
      possible: appliesAt(habit, local) && main.every((runway) => crosswind(wind, runway) <= MAX_CROSSWIND),
    };
  });
  const possible = candidates.filter((candidate) => candidate.possible);
  const fitting = possible.findIndex(({ reserve }) => reserve > -0.5);
  // When nothing fits, the habit that is missed by least is still better than a runway that is never used so.
  const chosen = possible[fitting] ?? [...candidates].sort((a, b) => b.reserve - a.reserve)[0];
  if (!chosen) return undefined;
  const considered = possible.slice(0, fitting + 1);
  return {
    names: chosen.inUse.map(({ name }) => name),
    basis: chosen !== possible[0] ? 'wind' : chosen.habit.hours.length > 0 ? 'timetable' : 'preference',
    uncertain: fitting < 0 || considered.some(({ reserve }) => Math.abs(reserve) < CLOSE_CALL),
  };
}

function byWind(runways: readonly RunwayCourse[], wind: Wind): RunwayChoice {
  const longest = Math.max(...runways.map(({ metres }) => metres));
  const main = runways
    .filter(({ metres }) => metres >= longest * MAIN_RUNWAY_SHARE)
    .sort((a, b) => Math.round(tailwind(wind, a) - tailwind(wind, b)) || b.metres - a.metres);
  const best = main[0] as RunwayCourse;
  const headwind = -tailwind(wind, best);
  if (headwind < CLOSE_CALL)
    return { names: [], basis: wind.knots <= LIGHT_WIND ? 'calm' : 'crosswind', uncertain: true };
  return {
    names: main.filter(({ heading }) => angleBetween(heading, best.heading) < 10).map(({ name }) => name),
    basis: 'wind',
    uncertain: headwind <= LIGHT_WIND,
  };
}

/** The runways likely in use, the main one first, or none and the reason why that cannot be told. */
export function likelyRunways(question: RunwayQuestion): RunwayChoice {
  const { runways, wind } = question;
  if (runways.length === 0) return { names: [], basis: 'no_runways', uncertain: true };
  if (!wind) return { names: [], basis: 'no_weather', uncertain: true };
  if (wind.direction === null && wind.knots > LIGHT_WIND)
    return { names: [], basis: 'variable', uncertain: true };
  return byHabit(question, wind) ?? byWind(runways, wind);
}
