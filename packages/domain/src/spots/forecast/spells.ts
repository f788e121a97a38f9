import { compassDegrees, toRadians } from '../../geo/sphere.ts';
import { HOUR_MS } from '../../time/units.ts';
import type { Airfield } from './advise.ts';
import { likelyRunways } from './runway.ts';
import { conditionsAt, periodAt, type Wind } from './weather.ts';
import type { Spell } from './week.ts';

const CLOUD = { sunnyBelow: 0.3, partlyBelow: 0.75 };
const RAINY_MM_PER_HOUR = 0.2;
/** Winds whose mean keeps less of their strength than this have no common direction. */
const STEADY = 0.5;

const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

function meanWind(winds: Wind[]): Wind {
  const along = (project: (radians: number) => number) =>
    mean(
      winds.map(({ direction, knots }) => (direction === null ? 0 : knots * project(toRadians(direction)))),
    );
  const [east, north, knots] = [along(Math.sin), along(Math.cos), mean(winds.map((wind) => wind.knots))];
  const tens = Math.round((Math.atan2(east, north) * 18) / Math.PI);
  const isSteady = Math.hypot(east, north) > STEADY * knots;
  return { direction: isSteady ? compassDegrees(tens * 10) || 360 : null, knots: Math.round(knots) };
}

function skyOf(cloud: number, rainMmPerHour: number): Spell['sky'] {
  if (rainMmPerHour >= RAINY_MM_PER_HOUR) return 'rain';
  if (cloud < CLOUD.sunnyBelow) return 'sunny';
  return cloud < CLOUD.partlyBelow ? 'partly' : 'cloudy';
}

function hourAt(airfield: Airfield, at: Date) {
  const { weather } = airfield;
  const model = periodAt(weather?.outlook ?? [], at);
  if (!weather || !model) return [];
  const { wind } = conditionsAt(weather, at) ?? model;
  const { names, uncertain } = likelyRunways({ ...airfield, wind, direction: 'arr', at });
  return { ...model, wind, runway: names[0] ?? null, uncertain };
}

/** The hours between two times in one. Null unless the outlook has most of them. */
export function spellBetween(airfield: Airfield, start: number, end: number): Spell | null {
  const count = Math.ceil((end - start) / HOUR_MS);
  const hours = Array.from({ length: count }, (_, index) =>
    hourAt(airfield, new Date(start + ((index + 0.5) * (end - start)) / count)),
  ).flat();
  if (count <= 0 || hours.length <= count / 2) return null;

  const hoursOn = (runway: string | null) => hours.filter((hour) => hour.runway === runway).length;
  const [runway = null] = hours.map((hour) => hour.runway).sort((a, b) => hoursOn(b) - hoursOn(a));
  const [cloud, rain] = [
    mean(hours.map((hour) => hour.cloud)),
    mean(hours.map((hour) => hour.rainMmPerHour)),
  ];
  return {
    from: new Date(start).toISOString(),
    to: new Date(end).toISOString(),
    sky: skyOf(cloud, rain),
    cloud: Math.round(cloud * 100) / 100,
    rainMm: Math.round((10 * rain * (end - start)) / HOUR_MS) / 10,
    celsius: Math.round(Math.max(...hours.map((hour) => hour.celsius))) || 0,
    wind: meanWind(hours.map((hour) => hour.wind)),
    runway,
    uncertain:
      hoursOn(runway) < 0.75 * hours.length || mean(hours.map((hour) => Number(hour.uncertain))) > 0.5,
  };
}

/** The daylight in three parts that meet on the hour, without what is past. */
export function spellsOfDay(airfield: Airfield, daylight: { from: string; to: string }, now: number) {
  const [start, end] = [Date.parse(daylight.from), Date.parse(daylight.to)];
  const edge = (third: number) => Math.round((start + (third * (end - start)) / 3) / HOUR_MS) * HOUR_MS;
  return [0, 1, 2].flatMap(
    (third) =>
      spellBetween(
        airfield,
        Math.max(now, third === 0 ? start : edge(third)),
        third === 2 ? end : edge(third + 1),
      ) ?? [],
  );
}
