import { randomUUID } from 'node:crypto';
import { identifyType } from '@spotter/domain/aircraft/aircraft-types';
import type { liveryEndpoints } from '@spotter/domain/aircraft/endpoints';
import {
  liveryInput,
  type ListedLivery,
  type Livery,
  type LiveryInput,
} from '@spotter/domain/aircraft/livery';
import { importedChange, type History, type LiveryChange } from '@spotter/domain/aircraft/livery-changes';
import { registrationKey } from '@spotter/domain/aircraft/registration';
import type { InputOf } from '@spotter/domain/api/endpoint';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import { paginate } from '../../core/database/paging.ts';
import { hasWords } from './matching.ts';

export const LIVERY_COLUMNS = [
  'liveries.id',
  'liveries.registration',
  'liveries.name',
  'liveries.kind',
  sql<Livery['extent']>`liveries.extent`.as('extent'),
  'liveries.airline',
  'liveries.type',
  'liveries.startsOn',
  'liveries.endsOn',
] as const;

export const verifiedLiveries = (db: Db) => db.selectFrom('liveries').where('state', '=', 'verified');

// As subqueries, which Postgres works out only for the rows of the page.
const latestCheck = (column: 'confirms' | 'day') =>
  sql`(select ${sql.ref(column)} from private.latest_livery_check(liveries.id))`;
const STANDING = sql<ListedLivery['standing']>`case ${latestCheck('confirms')}
  when true then 'seen' when false then 'questioned'
  else case when listed_on is null then 'moderated' else 'unchecked' end
end`;

async function isQuestioned(db: Db) {
  const { ids } = await db
    .selectNoFrom(sql<string[]>`private.questioned_liveries()`.as('ids'))
    .executeTakeFirstOrThrow();
  return sql<boolean>`liveries.id = any (${ids})`;
}

type ListQuery = InputOf<(typeof liveryEndpoints)['GET /liveries']>['query'];

export async function listLiveries(db: Db, { q, kind, show, registration, ...page }: ListQuery) {
  const { icao, family } = identifyType(q);
  const hasEnded = sql<boolean>`coalesce(ends_on < (private.now() at time zone 'Europe/Berlin')::date, false)`;
  let matching = verifiedLiveries(db);
  if (kind) matching = matching.where('kind', '=', kind);
  if (registration) matching = matching.where('registrationKey', '=', registrationKey(registration));
  if (show === 'questioned') matching = matching.where(await isQuestioned(db));
  if (show !== 'all') matching = matching.where(hasEnded, '=', show === 'ended');
  if (q) {
    matching = matching.where(sql<boolean>`(
      strpos(registration_key, ${registrationKey(q) || null}) > 0 or exists (
        select from (
          select concat(liveries.search, a.search, ' ', lower(a.iata), t.search) words, t.family
          from (select) one left join airlines a on a.icao = liveries.airline left join aircraft_types t on t.icao = liveries.type
        ) about
        where ${hasWords('words', q)} or liveries.type = ${icao} or about.family = ${icao ? null : family}
      )
    )`);
  }
  const { total } = await matching
    .select((eb) => eb.fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  const order = ['liveries.registration', 'liveries.id'] as const;
  const listed = matching
    .select(LIVERY_COLUMNS)
    .select([
      STANDING.as('standing'),
      sql<string | null>`coalesce(${latestCheck('day')}::text, listed_on)`.as('standingOn'),
    ]);
  return { ...(await paginate(listed, page, [...order], 'asc')), total };
}

export async function historiesOf(db: Db, registrations: string[]): Promise<Map<string, History>> {
  const rows = await verifiedLiveries(db)
    .select([...LIVERY_COLUMNS, 'wornFrom'])
    .where(sql<boolean>`registration_key = any(${registrations.map(registrationKey)})`)
    .execute();
  return Map.groupBy(rows, ({ registration }) => registrationKey(registration));
}

/** Holds back other changes to the list until the transaction ends, so that what is read stays true. */
export const lockList = (db: Db) => sql`select pg_advisory_xact_lock(hashtext('liveries'))`.execute(db);

/** What a moderator saves counts as checked, and settles the questions about it. Says whether the livery exists. */
export async function correctLivery(db: Db, id: string, fields: Partial<LiveryInput>) {
  await db.deleteFrom('liveryChecks').where('liveryId', '=', id).where('confirms', '=', false).execute();
  const { numUpdatedRows } = await db
    .updateTable('liveries')
    .set({ ...fields, listedOn: null })
    .where('id', '=', id)
    .where('state', '=', 'verified')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function applyChange(db: Db, { update, add }: LiveryChange, newId: string) {
  if (update) await correctLivery(db, update.id, liveryInput.parse(update));
  if (add)
    await db
      .insertInto('liveries')
      .values({ id: newId, ...add })
      .execute();
}

/** Run it in a transaction. */
export async function importLiveries(
  db: Db,
  rows: LiveryInput[],
  { preview, today }: { preview: boolean; today: string },
) {
  await lockList(db);
  const histories = await historiesOf(
    db,
    rows.map(({ registration }) => registration),
  );
  const outcomes: LiveryChange['outcome'][] = [];
  for (const row of rows) {
    const key = registrationKey(row.registration);
    const history: History = histories.get(key) ?? [];
    const change = importedChange(history, row, today);
    const id = randomUUID();
    const kept = history.map((livery) => (livery.id === change.update?.id ? change.update : livery));
    histories.set(key, change.add ? [...kept, { extent: null, ...change.add, id }] : kept);
    if (!preview) await applyChange(db, change, id);
    outcomes.push(change.outcome);
  }
  return outcomes;
}
