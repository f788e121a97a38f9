import { registrationKey } from '../../aircraft/registration.ts';
import type { Evidence } from '../../reading/picture/evidence.ts';
import { evenly, identify, isLikely, isSure, type Candidate } from '../../reading/picture/identify.ts';
import { remembering } from '../../text/remembering.ts';
import type { Frame } from './bursts.ts';
import { checkClock } from './clock.ts';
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

export interface Suggestion<Movement> {
  /** Null where the board names none. */
  registration: string | null;
  /** Missing for an aircraft that stood about, or that no board lists. */
  movement?: Movement;
  source: 'name' | 'picture' | 'time';
}

interface DayToMatch<Movement> {
  /** In order of capture. */
  bursts: Clues[];
  movements: Movement[];
  now: number;
  /** A correction of the camera's clock that the member has agreed to. */
  agreedMs?: number;
}

const MAX_SUGGESTIONS = 5;
const MAX_CANDIDATES = 60;
/** Before a picture is read: it shows what the time suggests, another flight of that hour, or any one aircraft of the day. */
const SHARES = { byTime: 0.7, near: 0.17, parked: 0.001 };

const rememberedKey = remembering(registrationKey);
const keyOf = (registration: string | null | undefined) => rememberedKey(registration ?? '');
const belongsTo = ({ belongs: [earliest, latest] }: Timing, at: number, movement: TimedMovement) =>
  minutesLate(at, movement) >= earliest && minutesLate(at, movement) <= latest;

function candidatesOf(ranked: { movement: TimedMovement; odds: number }[], parked: string[]): Candidate[] {
  const total = ranked.reduce((sum, { odds }) => sum + odds, 0) || Infinity;
  const byKey = new Map<string, Candidate>(
    parked.map((registration) => [keyOf(registration), { registration, share: SHARES.parked }]),
  );
  for (const { movement, odds } of ranked) {
    const { registration, airlineIcao: airline } = movement;
    const before = byKey.get(keyOf(registration))?.share ?? 0;
    const share = before + (SHARES.byTime * odds) / total + SHARES.near / ranked.length;
    if (registration) byKey.set(keyOf(registration), { registration, airline, share });
  }
  return [...byKey.values()];
}

/** The camera's clock, and for each burst its likeliest aircraft. Only a name or a reading makes one sure. */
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
    const [burst, { at, movement: own }] = [bursts[index], moments[index]] as [
      Clues,
      (typeof moments)[number],
    ];
    const ranked = movements
      .filter((movement) => belongsTo(timing, at, movement))
      .map((movement) => {
        const isFree = movement === own || !taken.has(movement);
        return { movement, isFree, odds: isFree ? habits[movement.direction] * oddsOf(movement) : 0 };
      })
      .sort((a, b) => b.odds - a.odds || Math.abs(a.movement.at - at) - Math.abs(b.movement.at - at))
      .slice(0, MAX_CANDIDATES);
    const guesses = burst.evidence
      ? identify(burst.evidence, candidatesOf(ranked, listedIn(burst.evidence)))
      : [];
    const from = (source: 'name' | 'picture', registration: string): Suggestion<Movement> => ({
      registration,
      movement: movementOf(registration, burst),
      source,
    });

    const read = guesses
      .filter((guess) => guess.isRead && guess.probability > 0.1)
      .map(({ registration }) => from('picture', registration));
    const claimed = [...(burst.named ? [from('name', burst.named)] : []), ...read];
    // A title or a door's letters are too little to name an aircraft, but they reorder the flights.
    const hinted = new Map(guesses.map(({ registration, gain }) => [keyOf(registration), gain]));
    const hintedOdds = ({ movement, odds }: (typeof ranked)[number]) =>
      odds * (hinted.get(keyOf(movement.registration)) ?? 1);
    const timed = ranked
      .filter(({ isFree }) => isFree)
      .sort((a, b) => hintedOdds(b) - hintedOdds(a))
      .map(({ movement }): Suggestion<Movement> => ({
        registration: movement.registration,
        movement,
        source: 'time',
      }));
    const suggestions = [...claimed, ...timed]
      .filter(
        ({ registration }, rank, all) =>
          !registration || all.findIndex((each) => each.registration === registration) === rank,
      )
      .slice(0, MAX_SUGGESTIONS);

    const [best] = guesses;
    const isDisputed = isLikely(best) && keyOf(best?.registration) !== keyOf(burst.named);
    return { suggestions, isSure: burst.named ? !isDisputed : isSure(best) };
  });
  return { clock, matches, movementOf, flightsOf };
}
