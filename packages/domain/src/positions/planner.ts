import { MINUTE_MS } from '../time/units.ts';

/** One thing to ask a rationed feed for. */
export interface Want {
  by: 'hex' | 'reg' | 'type' | 'callsign' | 'point' | 'mil';
  value: string;
  everyMinutes: number;
  /** When another answer, or a receiver, last showed it. */
  seenAt?: number;
  /** Only takes a free place in a call that is made anyway. */
  rides?: boolean;
}

/** What the planner keeps between two rounds, so that each resumes where the last one stopped. */
export interface Ledger {
  /** Calls that are saved up. */
  credit: number;
  creditAt: number;
  /** No call is made before this time. */
  restsUntil: number;
  askedAt: Record<string, number>;
}

/** adsb.lol refuses after about four calls in a row. */
const CALLS_PER_ROUND = 3;
const REST_MS = 50_000;
const ITEMS_PER_CALL = 100;
/** Enough for one pass through all lists, and the most that a day can spend beyond its share. */
const MOST_CREDIT = 14;
/** Lists leave these to the aircraft that are coming down. */
const RESERVE = 2;
const QUOTA_SHARE = 0.98;
/** In UTC, since the day on which the clocks go forward would otherwise earn more than the quota. */
const NIGHT = { from: 22, to: 4, pace: 0.2 };
const NIGHT_HOURS = 24 - NIGHT.from + NIGHT.to;
/** What has never been asked for counts as this many intervals overdue. */
const NEW_ITEM_INTERVALS = 2;

export const newLedger = (now: number): Ledger => ({
  credit: MOST_CREDIT,
  creditAt: now,
  restsUntil: 0,
  askedAt: {},
});

/** 1 by day, and less while most airports are closed. */
function paceAt(time: number) {
  const hour = new Date(time).getUTCHours();
  return hour >= NIGHT.from || hour < NIGHT.to ? NIGHT.pace : 1;
}

/** Any 24 hours earn the same, so the quota holds whenever the service starts its day. */
function creditAt({ credit, creditAt: since }: Ledger, callsPerDay: number, now: number) {
  const perMinute = (callsPerDay * QUOTA_SHARE - MOST_CREDIT) / ((24 - NIGHT_HOURS * (1 - NIGHT.pace)) * 60);
  const minutes = Math.max(0, now - since) / MINUTE_MS;
  return Math.min(MOST_CREDIT, credit + minutes * perMinute * Math.min(paceAt(since), paceAt(now)));
}

const keyOf = ({ by, value }: Want) => `${by}/${value}`;

/**
 * The calls to make now, each a list of wants of one kind, and the ledger once they are paid for. What is furthest
 * overdue goes first, so when the quota is short every interval stretches alike and nothing is left out.
 */
export function planCalls(wants: Want[], ledger: Ledger, callsPerDay: number, now: number) {
  const calls: Want[][] = [];
  if (now < ledger.restsUntil) return { calls, ledger };

  const pace = paceAt(now);
  const askedAt: Ledger['askedAt'] = {};
  let waiting = wants
    .map((want) => {
      const interval = (want.everyMinutes * MINUTE_MS) / (want.by === 'hex' ? 1 : pace);
      const last = (askedAt[keyOf(want)] =
        ledger.askedAt[keyOf(want)] ?? now - NEW_ITEM_INTERVALS * interval);
      return { want, overdue: (now - Math.max(last, want.seenAt ?? 0)) / interval };
    })
    .sort((a, b) => b.overdue - a.overdue);

  let credit = creditAt(ledger, callsPerDay, now);
  while (calls.length < CALLS_PER_ROUND) {
    const first = waiting.find(({ want }) => !want.rides);
    if (!first || first.overdue < 1 || credit < (first.want.by === 'hex' ? 1 : 1 + RESERVE)) break;
    const { by } = first.want;
    const call = waiting
      .map(({ want }) => want)
      .filter((want) => want.by === by)
      .sort((a, b) => Number(a.rides ?? false) - Number(b.rides ?? false))
      .slice(0, by === 'point' ? 1 : ITEMS_PER_CALL);
    calls.push(call);
    credit -= 1;
    waiting = waiting.filter(({ want }) => !call.includes(want));
  }
  return {
    calls,
    ledger: { credit, creditAt: now, restsUntil: calls.length > 0 ? now + REST_MS : 0, askedAt },
  };
}

/** What a call did not bring stays due, and is the first in the next round. */
export const withAnswered = (ledger: Ledger, answered: Want[], now: number): Ledger => ({
  ...ledger,
  askedAt: { ...ledger.askedAt, ...Object.fromEntries(answered.map((want) => [keyOf(want), now])) },
});
