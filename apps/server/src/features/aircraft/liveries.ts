import { randomUUID } from 'node:crypto';
import { identifyType } from '@spotter/domain/aircraft/aircraft-types';
import type { liveryEndpoints } from '@spotter/domain/aircraft/endpoints';
import type { LiveryInput } from '@spotter/domain/aircraft/livery';
import { importedChange, type LiveryChange } from '@spotter/domain/aircraft/livery-changes';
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
  'liveries.airline',
  'liveries.type',
  'liveries.startsOn',
  'liveries.endsOn',
] as const;

export const verifiedLiveries = (db: Db) => db.selectFrom('liveries').where('state', '=', 'verified');

type ListQuery = InputOf<(typeof liveryEndpoints)['GET /liveries']>['query'];

export async function listLiveries(db: Db, { q, kind, show, registration, ...page }: ListQuery) {
  const { icao, family } = identifyType(q);
  const hasEnded = sql<boolean>`coalesce(ends_on < (private.now() at time zone 'Europe/Berlin')::date, false)`;
  let matching = verifiedLiveries(db);
  if (kind) matching = matching.where('kind', '=', kind);
  if (registration) matching = matching.where('registrationKey', '=', registrationKey(registration));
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
  return { ...(await paginate(matching.select(LIVERY_COLUMNS), page, [...order], 'asc')), total };
}

/** Holds back other changes to the list until the transaction ends, so that what is read stays true. */
export async function historiesOf(db: Db, registrations: string[]) {
  await sql`select pg_advisory_xact_lock(hashtext('liveries'))`.execute(db);
  const rows = await verifiedLiveries(db)
    .select(LIVERY_COLUMNS)
    .where(sql<boolean>`registration_key = any(${registrations.map(registrationKey)})`)
    .execute();
  return Map.groupBy(rows, ({ registration }) => registrationKey(registration));
}

export async function applyChange(db: Db, { update, add }: LiveryChange, newId: string) {
  if (update) {
    const { id, ...fields } = update;
    await db.updateTable('liveries').set(fields).where('id', '=', id).execute();
  }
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
  const histories = await historiesOf(
    db,
    rows.map(({ registration }) => registration),
  );
  const outcomes: LiveryChange['outcome'][] = [];
  for (const row of rows) {
    const key = registrationKey(row.registration);
    const history = histories.get(key) ?? [];
    const change = importedChange(history, row, today);
    const id = randomUUID();
    const kept = history.map((livery) => (livery.id === change.update?.id ? change.update : livery));
    histories.set(key, change.add ? [...kept, { ...change.add, id }] : kept);
    if (!preview) await applyChange(db, change, id);
    outcomes.push(change.outcome);
  }
  return outcomes;
}
