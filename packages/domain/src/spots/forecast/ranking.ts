import type { Point } from '../../api/schemas.ts';
import { bearing, destination, distanceMetres, toRadians } from '../../geo/sphere.ts';
import type { SpotSummary } from '../spot.ts';
import type { Light, RankedSpot, Sun } from './advice.ts';
import { lightFor } from './light.ts';
import type { Direction, RunwayCourse } from './runway.ts';

const EASY_METRES = 400;
const NEARBY_METRES = 1000;
const TOO_FAR_METRES = 2500;
const LIGHT_SCORE: Record<Light, number> = {
  behind: 1,
  side: 0.55,
  against: 0,
  overcast: 0.5,
  twilight: 0.5,
  night: 0.5,
};
/** A new spot counts as if it had these ratings already, so that one five-star vote does not top the list. */
const ASSUMED = { stars: 3.5, count: 3 };

/** The stretch worth a photo, in metres from the runway's start: final and touchdown, or rotation and climb. */
const stretch = (runway: RunwayCourse, direction: Direction): [number, number] =>
  direction === 'arr' ? [-2500, Math.min(1500, runway.metres)] : [runway.metres / 3, runway.metres + 800];

/** Direction and distance from a place to where the aircraft passes closest. */
export function lineOfSight(place: Point, runway: RunwayCourse, direction: Direction) {
  const course = bearing(runway.start, runway.end);
  const along =
    distanceMetres(runway.start, place) * Math.cos(toRadians(bearing(runway.start, place) - course));
  const [first, last] = stretch(runway, direction);
  const aircraft = destination(runway.start, course, Math.min(last, Math.max(first, along)));
  return {
    facing: Math.round(bearing(place, aircraft)) % 360,
    metres: Math.round(distanceMetres(place, aircraft)),
  };
}

function score({ spot, view, light, metres }: RankedSpot, onMainRunway: boolean) {
  const closeness = Math.min(1, (TOO_FAR_METRES - metres) / (TOO_FAR_METRES - EASY_METRES));
  const sight = closeness * (view === 'listed' && !spot.unconfirmed ? 1 : 0.6) * (onMainRunway ? 1 : 0.7);
  const stars =
    ((spot.ratingAvg ?? 0) * spot.ratingCount + ASSUMED.stars * ASSUMED.count) /
    (spot.ratingCount + ASSUMED.count);
  return 0.45 * sight + 0.4 * LIGHT_SCORE[light] + (0.15 * (stars - 1)) / 4;
}

interface Scene {
  /** The main runway first. */
  runways: readonly RunwayCourse[];
  direction: Direction;
  sun: Sun;
  overcast: boolean;
}

/** The open spots that see one of the runways, best first. */
export function rankSpots(
  spots: readonly SpotSummary[],
  { runways, direction, sun, overcast }: Scene,
): RankedSpot[] {
  const bestViewFrom = (spot: SpotSummary) =>
    runways
      .flatMap((runway, position) => {
        const sight = lineOfSight(spot, runway, direction);
        const listed = spot.runways.includes(runway.name);
        const inReach = listed
          ? sight.metres < TOO_FAR_METRES
          : spot.runways.length === 0 && sight.metres < NEARBY_METRES;
        if (!inReach) return [];
        const light = lightFor(sight.facing, sun, overcast);
        const ranked: RankedSpot = {
          spot,
          runway: runway.name,
          view: listed ? 'listed' : 'nearby',
          light,
          ...sight,
        };
        return { ranked, score: score(ranked, position === 0) };
      })
      .sort((a, b) => b.score - a.score)
      .slice(0, 1);
  return spots
    .filter((spot) => !spot.closed)
    .flatMap(bestViewFrom)
    .sort((a, b) => b.score - a.score)
    .map(({ ranked }) => ranked);
}
