import { angleBetween } from '../../geo/sphere.ts';
import { MINUTE_MS } from '../../time/units.ts';
import type { RunwayChoice } from './advice.ts';
import type { Direction, RunwayQuestion } from './runway.ts';

export interface RunwayUse {
  direction: Direction;
  runway: string;
  at: string;
}

/** After this long, the wind and the airport's habits say more than the last aircraft did. */
export const IN_USE_MS = 90 * MINUTE_MS;
const CERTAIN_MS = 30 * MINUTE_MS;
const SAME_FLOW_DEGREES = 30;

/** The runways that aircraft were seen to use shortly before, given `used` with the latest first. */
export function runwaysInUse(
  used: readonly RunwayUse[],
  { runways, habits, direction, at }: Pick<RunwayQuestion, 'runways' | 'habits' | 'direction' | 'at'>,
): RunwayChoice | undefined {
  const recent = used.flatMap((use) => {
    const course = runways.find(({ name }) => name === use.runway);
    const age = +at - Date.parse(use.at);
    return course && Math.abs(age) <= IN_USE_MS ? [{ ...use, heading: course.heading, age }] : [];
  });
  const [newest] = recent;
  if (!newest) return undefined;
  const choice = (names: string[], age: number) =>
    ({ names, basis: 'observed', uncertain: age > CERTAIN_MS }) as const;

  // What came before the airport last turned round no longer counts.
  const turn = recent.findIndex(
    ({ heading }) => angleBetween(heading, newest.heading) > 180 - SAME_FLOW_DEGREES,
  );
  const own = recent.slice(0, turn < 0 ? undefined : turn).filter((use) => use.direction === direction);
  const [latest] = own;
  if (latest) {
    const alongside = own.filter(
      ({ heading, age }) =>
        age - latest.age <= CERTAIN_MS && angleBetween(heading, latest.heading) <= SAME_FLOW_DEGREES,
    );
    return choice([...new Set(alongside.map(({ runway }) => runway))], latest.age);
  }
  // Landings tell the take-offs' runways too, and the reverse, by the habit that they belong to.
  const [seen, asked] =
    direction === 'arr' ? (['departures', 'arrivals'] as const) : (['arrivals', 'departures'] as const);
  const fitting = habits.filter((habit) =>
    habit[seen].some((name) => parseInt(name) === parseInt(newest.runway)),
  );
  const names = new Set(fitting.map((habit) => habit[asked][0]));
  return fitting[0] && names.size === 1 ? choice(fitting[0][asked], newest.age) : undefined;
}
