import { registrationKey } from '../../aircraft/registration.ts';
import type { Evidence } from '../../reading/picture/evidence.ts';
import { identify, isLikely, isSure, type Candidate } from '../../reading/picture/identify.ts';
import { remembering } from '../../text/remembering.ts';
import type { TimedMovement } from './timing.ts';

export interface Suggestion<Movement> {
  /** Null where the board names none. */
  registration: string | null;
  /** Missing for an aircraft that stood about, or that no board lists. */
  movement?: Movement;
  source: 'name' | 'picture' | 'time';
}

/** A flight near a burst's time. It is not free if another burst is known to show it. */
interface NearFlight<Movement> {
  movement: Movement;
  isFree: boolean;
  odds: number;
}

interface BurstToName<Movement> {
  named?: string;
  evidence?: Evidence;
  /** The likeliest by time first. */
  near: NearFlight<Movement>[];
  /** What the picture may spell of the whole day's aircraft. */
  listed: string[];
  movementOf(registration: string): Movement | undefined;
}

const MAX_SUGGESTIONS = 5;
/** Before a picture is read: it shows what the time suggests, another flight of that hour, or any one aircraft of the day. */
const SHARES = { byTime: 0.7, near: 0.17, parked: 0.001 };
/** A reading is shown from the first probability on, and goes before the time's own choice from the second. */
const READING = { shown: 0.1, leading: 0.6 };

const rememberedKey = remembering(registrationKey);
export const keyOf = (registration: string | null | undefined) => rememberedKey(registration ?? '');

function candidatesOf({ near, listed }: BurstToName<TimedMovement>): Candidate[] {
  const total = near.reduce((sum, { odds }) => sum + odds, 0) || Infinity;
  const byKey = new Map<string, Candidate>(
    listed.map((registration) => [keyOf(registration), { registration, share: SHARES.parked }]),
  );
  for (const { movement, odds } of near) {
    const { registration, airlineIcao: airline } = movement;
    const before = byKey.get(keyOf(registration))?.share ?? 0;
    const share = before + (SHARES.byTime * odds) / total + SHARES.near / near.length;
    if (registration) byKey.set(keyOf(registration), { registration, airline, share });
  }
  return [...byKey.values()];
}

/** A burst's likeliest aircraft. Only a name or a reading makes the first one sure. */
export function suggest<Movement extends TimedMovement>(burst: BurstToName<Movement>) {
  const { named, evidence, near } = burst;
  const guesses = evidence ? identify(evidence, candidatesOf(burst)) : [];
  const from = (source: 'name' | 'picture', registration: string): Suggestion<Movement> => ({
    registration,
    movement: burst.movementOf(registration),
    source,
  });
  const readFrom = (least: number) =>
    guesses
      .filter(({ isRead, probability }) => isRead && probability > least)
      .map(({ registration }) => from('picture', registration));

  // A title or a door's letters are too little to name an aircraft, but they reorder the flights.
  const gains = new Map(guesses.map(({ registration, gain }) => [keyOf(registration), gain]));
  const hinted = ({ movement, odds }: NearFlight<Movement>) =>
    odds * (gains.get(keyOf(movement.registration)) ?? 1);
  const timed = near
    .filter(({ isFree }) => isFree)
    .sort((a, b) => hinted(b) - hinted(a))
    .map(({ movement }): Suggestion<Movement> => ({
      registration: movement.registration,
      movement,
      source: 'time',
    }));

  const ranked = [
    ...(named ? [from('name', named)] : []),
    ...readFrom(READING.leading),
    ...timed.slice(0, 1),
    ...readFrom(READING.shown),
    ...timed.slice(1),
  ];
  const suggestions = ranked
    .filter(
      ({ registration }, rank) =>
        !registration || ranked.findIndex((each) => each.registration === registration) === rank,
    )
    .slice(0, MAX_SUGGESTIONS);

  const [best] = guesses;
  const isDisputed = isLikely(best) && keyOf(best?.registration) !== keyOf(named);
  return { suggestions, isSure: named ? !isDisputed : isSure(best) };
}
