import { createHash } from 'node:crypto';
import {
  newLedger,
  planCalls,
  withAnswered,
  type Ledger,
  type Want,
} from '@spotter/domain/positions/planner';
import type { Report } from '@spotter/domain/positions/report';
import { fenceWants, wantsOf } from '@spotter/domain/positions/wants';
import { DAY_MS, MINUTE_MS } from '@spotter/domain/time/units';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { Db } from '../../core/database/connect.ts';
import { VendorRefusal } from '../../services/fetch-json.ts';
import { askAdsbLol } from '../../services/flights/adsb-lol.ts';
import type { AircraftFeed } from '../../services/flights/aircraft-feed.ts';
import { describeFailure } from '../../services/flights/failure.ts';
import { tellAdmins } from '../moderation/index.ts';
import { readTracks } from './tracks.ts';
import { readWatchlist, unheardFences } from './watchlist.ts';

const CALLS_PER_DAY = { keyless: 500, withKey: 1000 };
/** After a failure that names no time. */
const REST_MS = { refused: 15 * MINUTE_MS, failed: 3 * MINUTE_MS };
const EMPTY_PROBLEM = 'adsb.lol lists no aircraft at all.';
const KEY_PROBLEM =
  'adsb.lol refuses ADSB_LOL_KEY, which may have expired. The smaller quota without a key applies.';

const fingerprintOf = (key: string) => createHash('sha256').update(key).digest('hex').slice(0, 16);

const lockState = (tx: Db) =>
  tx
    .selectFrom('private.positionState')
    .select(['problems', 'refusedKey', 'keyRefusedAt', sql<Ledger | null>`ledger`.as('ledger')])
    .forUpdate()
    .executeTakeFirstOrThrow();

/** Pays for this round's calls before they are made, so that neither a crash nor a second worker overspends. */
async function plan(tx: Db, { ADSB_LOL_KEY, ADSB_LOL_CALLS_PER_DAY }: Context['settings'], now: Date) {
  const state = await lockState(tx);
  const isRefused = ADSB_LOL_KEY !== undefined && state.refusedKey === fingerprintOf(ADSB_LOL_KEY);
  // It gets another try each day, since a key can be renewed.
  const key = isRefused && +now - Date.parse(state.keyRefusedAt ?? '') < DAY_MS ? undefined : ADSB_LOL_KEY;
  const given = ADSB_LOL_CALLS_PER_DAY ?? CALLS_PER_DAY[ADSB_LOL_KEY ? 'withKey' : 'keyless'];
  const quota = isRefused ? Math.min(given, CALLS_PER_DAY.keyless) : given;

  const wants = [
    ...wantsOf(await readWatchlist(tx), await readTracks(tx, sql`is_wanted`), +now),
    ...fenceWants(await unheardFences(tx, now)),
  ];
  const { calls, ledger } = planCalls(wants, state.ledger ?? newLedger(+now), quota, +now);
  await tx
    .updateTable('private.positionState')
    .set({ ledger: JSON.stringify(ledger) })
    .execute();
  return { calls, key, problems: state.problems, isRefused };
}

async function giveUpKey(db: Db, key: string, now: Date) {
  const refusedKey = fingerprintOf(key);
  await db
    .updateTable('private.positionState')
    .set({ refusedKey, keyRefusedAt: now.toISOString() })
    .execute();
  await tellAdmins(db, {
    link: '/admin/flights',
    key: `adsb-key:${refusedKey}`,
    text: {
      de: {
        title: 'adsb.lol lehnt den Schlüssel ab',
        body: 'Bis ADSB_LOL_KEY erneuert ist, gilt das kleinere Kontingent.',
      },
      en: {
        title: 'adsb.lol refuses the key',
        body: 'The smaller quota applies until ADSB_LOL_KEY is renewed.',
      },
    },
  });
}

function restAfter(error: unknown) {
  if (!(error instanceof VendorRefusal) || ![403, 429].includes(error.status)) return REST_MS.failed;
  return error.retryAfterSeconds ? Math.min(error.retryAfterSeconds * 1000, DAY_MS) : REST_MS.refused;
}

/** adsb.lol, asked for what the planner chooses. */
export const plannedAdsbLol = ({ db, settings }: Context): AircraftFeed => ({
  name: 'adsb.lol',
  listsAll: false,
  async sweep(now) {
    const { calls, key, ...before } = await db.transaction().execute((tx) => plan(tx, settings, now));
    if (calls.length === 0) return { reports: [], problems: before.problems };
    const reports: Report[][] = [];
    const answered: Want[] = [];
    const problems: string[] = [];
    let [isRefused, rest] = [before.isRefused, 0];

    // One after another: the service answers parallel calls with 429.
    for (const call of calls) {
      try {
        reports.push(await askAdsbLol(settings, call, key));
        answered.push(...call);
        if (key) isRefused = false;
      } catch (error) {
        if (key && error instanceof VendorRefusal && error.status === 401) {
          isRefused = true;
          await giveUpKey(db, key, now);
          break;
        }
        problems.push(describeFailure(error).replaceAll('\0', ''));
        // A list that the service cannot take must not stand before all others for ever.
        if (!(error instanceof VendorRefusal) || ![401, 403, 429].includes(error.status))
          answered.push(...call);
        rest = restAfter(error);
        break;
      }
    }
    // Somewhere in the world, some air force is always flying.
    const expectsSome = answered.some(({ by }) => by === 'mil') || before.problems.includes(EMPTY_PROBLEM);
    if (problems.length === 0 && expectsSome && reports.flat().length === 0) problems.push(EMPTY_PROBLEM);
    if (isRefused) problems.push(KEY_PROBLEM);
    await db.transaction().execute(async (tx) => {
      const ledger = withAnswered((await lockState(tx)).ledger ?? newLedger(+now), answered, +now);
      const restsUntil = Math.max(ledger.restsUntil, +now + rest);
      await tx
        .updateTable('private.positionState')
        .set({
          ledger: JSON.stringify({ ...ledger, restsUntil }),
          problems,
          refusedKey: isRefused ? undefined : null,
        })
        .execute();
    });
    return { reports: reports.flat(), problems };
  },
});
