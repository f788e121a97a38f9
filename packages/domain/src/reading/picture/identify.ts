import { registrationKey } from '../../aircraft/registration.ts';
import type { Evidence } from './evidence.ts';

/** An aircraft that can be in the picture, as the flights around its time tell. */
export interface Candidate {
  registration: string;
  airline?: string | null;
  /** How likely it is before the picture is read. All of them add up to 1 at most. */
  share: number;
}

export interface Guess {
  registration: string;
  probability: number;
  /** Whether the picture itself spells it. If not, it is only the likeliest of the candidates. */
  isRead: boolean;
  /** It is one of the candidates, or its letters are large. */
  isBacked: boolean;
  /** How many times likelier the picture has made it. */
  gain: number;
}

/** In log odds: what one of a picture's many lines scores by chance, and what beyond that counts as read. */
const CHANCE = 0.5;
const READ = 5;
/** How often a photo shows one of the candidates, and how often each sister ship of one if it does not. */
const LISTED = 0.9;
const SISTER = 2e-4;
const TITLE_GAIN = 10;

export const evenly = (registrations: string[]): Candidate[] =>
  registrations.map((registration) => ({ registration, share: LISTED / registrations.length }));

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const sisterKey = (registration: string) => registrationKey(registration).slice(0, -1);

/** What the picture spells beyond the candidates. An airline that swaps an aircraft sends a sister ship. */
function othersOf(evidence: Evidence, candidates: Candidate[], unlisted: number): Candidate[] {
  const listed = new Set(candidates.map(({ registration }) => registrationKey(registration)));
  const sisters = new Set(candidates.map(({ registration }) => sisterKey(registration)));
  return evidence.spelled
    .filter(({ registration }) => !listed.has(registrationKey(registration)))
    .map(({ registration, logPrior }) => {
      const anywhere = Math.exp(logPrior);
      return {
        registration,
        share: unlisted * (anywhere + (sisters.has(sisterKey(registration)) ? SISTER : 0)),
      };
    });
}

/** The aircraft that the picture may show, likeliest first: the candidates, and whatever it spells beyond them. */
export function identify(evidence: Evidence, candidates: Candidate[] = []): Guess[] {
  const unlisted = 1 - sum(candidates.map(({ share }) => share));
  const weighed = [...candidates, ...othersOf(evidence, candidates, unlisted)].map(
    ({ registration, airline, share }, index) => {
      const { best, all } = evidence.forMark(registration);
      const door = evidence.forDoor(registration);
      const before = share * Math.exp(door) * (airline && evidence.airlines.has(airline) ? TITLE_GAIN : 1);
      const oddsBy = (mark: number) => before * Math.exp(Math.max(0, mark - CHANCE));
      return {
        registration,
        isRead: best - CHANCE + door >= READ,
        isBacked: index < candidates.length || evidence.isSharp(registration),
        gain: oddsBy(best) / share,
        once: oddsBy(best),
        odds: oddsBy(all),
      };
    },
  );
  const read = weighed.filter(({ isRead }) => isRead);
  const total = unlisted + sum(weighed.map(({ once }) => once));
  const readShare = sum(read.map(({ once }) => once)) / total;
  const readOdds = sum(read.map(({ odds }) => odds));
  return weighed
    .map(({ once, odds, ...guess }) => ({
      ...guess,
      probability: guess.isRead ? (readShare * odds) / readOdds : once / total,
    }))
    .sort((a, b) => b.probability - a.probability);
}

const isAtLeast = (least: number) => (guess: Guess | undefined) =>
  guess !== undefined && guess.isRead && guess.probability >= least;

/** Good enough to give as the answer, for someone to check. */
export const isLikely = isAtLeast(0.85);
/** Looking further is not worth its cost. */
export const isSettled = isAtLeast(0.97);
/** Good enough to confirm together with all others. */
export const isSure = (guess: Guess | undefined) => isSettled(guess) && guess?.isBacked === true;
