import type { Evidence } from '../../reading/picture/evidence.ts';
import { evenly, identify, isSure } from '../../reading/picture/identify.ts';
import type { Frame } from './bursts.ts';
import { checkClock } from './clock.ts';
import { keyOf, suggest } from './suggestions.ts';
import { minutesLate, timingOf, type TimedMovement, type Timing } from './timing.ts';

/** What is known of a burst besides its time. */
export interface Clues extends Frame {
  /** By the member. */
  confirmed?: string;
  /** By the files' names or tags. */
  named?: string;
  /** From the pictures. */
  evidence?: Evidence;
}

interface DayToMatch<Movement> {
  /** In order of capture. */
  bursts: Clues[];
  movements: Movement[];
  now: number;
  /** A correction of the camera's clock that the member has agreed to. */
  agreedMs?: number;
}

const MAX_CANDIDATES = 60;

const belongsTo = ({ belongs: [earliest, latest] }: Timing, at: number, movement: TimedMovement) =>
  minutesLate(at, movement) >= earliest && minutesLate(at, movement) <= latest;

/** The camera's clock, and for each burst its likeliest aircraft. */
export function matchDay<Movement extends TimedMovement>({
  bursts,
  now,
  agreedMs = 0,
  ...day
}: DayToMatch<Movement>) {
  const movements = [...day.movements].sort((a, b) => a.at - b.at);
  const timing = timingOf(movements);
  const byAircraft = new Map<string, Movement[]>();
  for (const movement of movements.filter(({ registration }) => registration))
    byAircraft.set(keyOf(movement.registration), [
      ...(byAircraft.get(keyOf(movement.registration)) ?? []),
      movement,
    ]);
  const flightsOf = (registration?: string) => byAircraft.get(keyOf(registration)) ?? [];
  const listedIn = (evidence: Evidence) =>
    evidence.spelled.map(({ registration }) => registration).filter((each) => flightsOf(each).length > 0);

  const known = bursts.map(({ confirmed, named, evidence }) => {
    const [guess] = evidence ? identify(evidence, evenly(listedIn(evidence))) : [];
    return confirmed ?? named ?? (isSure(guess) ? guess?.registration : undefined);
  });
  const witnesses = bursts.map(({ at }, index) => ({ at, flights: flightsOf(known[index]) }));
  const clock = checkClock({ witnesses, movements, timing, now }, agreedMs);

  /** The flight that an aircraft was on at a burst's time. */
  function movementOf(registration: string | undefined, { at }: Frame) {
    const late = (movement: Movement) => Math.abs(minutesLate(at + clock.correctionMs, movement));
    const flights = flightsOf(registration).filter((flight) =>
      belongsTo(timing, at + clock.correctionMs, flight),
    );
    return flights.sort((a, b) => late(a) - late(b))[0];
  }

  const moments = bursts.map((burst, index) => ({
    at: burst.at + clock.correctionMs,
    movement: movementOf(known[index], burst),
  }));
  const taken = new Set(moments.map(({ movement }) => movement));
  // From one spot, a spotter mostly sees either landings or take-offs.
  const habit = (direction: string) =>
    1 + [...taken].filter((movement) => movement?.direction === direction).length;
  const habits = { arr: habit('arr'), dep: habit('dep') };

  const matches = timing.weigh(moments, movements).map((oddsOf, index) => {
    const burst = bursts[index] as Clues;
    const at = burst.at + clock.correctionMs;
    const own = moments[index]?.movement;
    const near = movements
      .filter((movement) => belongsTo(timing, at, movement))
      .map((movement) => {
        const isFree = movement === own || !taken.has(movement);
        return { movement, isFree, odds: isFree ? habits[movement.direction] * oddsOf(movement) : 0 };
      })
      .sort((a, b) => b.odds - a.odds || Math.abs(a.movement.at - at) - Math.abs(b.movement.at - at))
      .slice(0, MAX_CANDIDATES);
    const listed = burst.evidence ? listedIn(burst.evidence) : [];
    return suggest({ ...burst, near, listed, movementOf: (registration) => movementOf(registration, burst) });
  });
  return { clock, matches, movementOf, flightsOf };
}
