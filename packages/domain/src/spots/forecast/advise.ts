import type { Point } from '../../api/schemas.ts';
import type { SpotSummary } from '../spot.ts';
import type { Advice } from './advice.ts';
import type { RunwayHabit } from './habits.ts';
import { litSideOf, sunAt } from './light.ts';
import { rankSpots } from './ranking.ts';
import { runwaysInUse, type RunwayUse } from './runway-in-use.ts';
import { likelyRunways, type Direction, type RunwayCourse } from './runway.ts';
import { conditionsAt, type AirportWeather } from './weather.ts';

const SPOTS_SUGGESTED = 5;

export interface Airfield extends Point {
  timeZone: string;
  runways: RunwayCourse[];
  habits: RunwayHabit[];
  weather: (AirportWeather & { simulated: boolean }) | null;
  /** The latest first. */
  used: RunwayUse[];
  spots: SpotSummary[];
}

/** Where to stand for one landing or take-off. */
export function advise(airfield: Airfield, direction: Direction, at: Date): Advice {
  const { weather } = airfield;
  const conditions = weather && conditionsAt(weather, at);
  const question = { ...airfield, wind: conditions?.wind ?? null, direction, at };
  const choice = runwaysInUse(airfield.used, question) ?? likelyRunways(question);
  const runways = choice.names.flatMap((name) => airfield.runways.filter((runway) => runway.name === name));
  const sun = sunAt(at, airfield);
  const spots = rankSpots(airfield.spots, {
    runways,
    direction,
    sun,
    overcast: conditions?.overcast ?? false,
  });
  const [main] = runways.length > 0 ? runways : [...airfield.runways].sort((a, b) => b.metres - a.metres);
  return {
    runway: { ...choice, heading: runways[0]?.heading ?? null },
    weather: conditions && { ...conditions, simulated: weather.simulated },
    sun,
    litSide: main ? litSideOf(main.heading, sun) : null,
    spots: spots.slice(0, SPOTS_SUGGESTED),
  };
}
