import { ApiError } from '@spotter/domain/api/errors';
import type { TipsQuery } from '@spotter/domain/tips/endpoints';
import type { Tip, tipInput } from '@spotter/domain/tips/tip';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import { paginate } from '../../core/database/paging.ts';
import type { Saving } from '../../core/http/editing.ts';
import type { Scope } from '../../core/http/implement.ts';
import { withAuthors } from '../account/index.ts';
import { isWithheld } from '../moderation/index.ts';
import { isTakenOver, TIP_STATE } from './state.ts';

const SUBJECT = ['airport', 'direction', 'registration', 'type', 'airline'] as const;

const LIVERY = sql<string | null>`(
  select name from private.livery_on(private.registration_key(tips.registration), (tips.expected_at at time zone 'Europe/Berlin')::date)
)`;

const selectTips = (db: Db) =>
  db
    .selectFrom('tips')
    .leftJoin('sightings', 'sightings.id', 'tips.sightingId')
    .leftJoin('tipVotes', 'tipVotes.tipId', 'tips.id')
    .leftJoin('aircraft', (join) => join.on('key', '=', sql`private.registration_key(tips.registration)`))
    .select(({ fn }) => [
      fn.coalesce('tips.type', 'aircraft.type').as('type'),
      fn.coalesce('tips.airline', 'aircraft.airline').as('airline'),
    ])
    .select([
      'tips.id',
      'authorId',
      'tips.airport',
      'tips.direction',
      'tips.registration',
      'tips.expectedAt',
      'body',
      'bodyPublic',
      'sightingId',
      'confirmations',
      'disputes',
      'confirms as myVote',
      'createdAt',
      'editedAt',
      TIP_STATE.as('state'),
      sql<string | null>`case when ${isTakenOver} then sightings.expected_at end`.as('sourceAt'),
      LIVERY.as('livery'),
      isWithheld.as('withheld'),
    ]);

export async function listTips(scope: Scope, query: TipsQuery) {
  const { airport, sighting } = query;
  let tips = selectTips(scope.db).where(sql<boolean>`not ${isWithheld}`);
  const latest = sql<string>`greatest(tips.expected_at, sightings.expected_at)`;
  tips = sighting
    ? tips.where('sightingId', '=', sighting)
    : tips.where(latest, '>=', subHours(scope.now, 1).toISOString());
  if (airport) tips = tips.where('tips.airport', '=', airport);
  const page = await paginate(tips, query, ['tips.expectedAt', 'tips.id'], 'asc');
  return { ...page, items: await withAuthors(scope, page.items) };
}

export async function tipById(scope: Scope, id: string) {
  const row = await selectTips(scope.db).where('tips.id', '=', id).executeTakeFirstOrThrow();
  return (await withAuthors(scope, [row]))[0] as Tip;
}

export async function saveTip(scope: Saving<typeof tipInput>) {
  const { db, params, body: input } = scope;
  const { expectedAt, body, bodyPublic } = input;
  // Not an upsert, which would hold a new note on a past tip to the rules for a new tip.
  const [known] = await db
    .updateTable('tips')
    .set({ expectedAt, body, bodyPublic })
    .where('id', '=', params.id)
    .returning(SUBJECT)
    .execute();
  if (!known)
    await db
      .insertInto('tips')
      .values({ id: params.id, ...input })
      .execute();
  else if (SUBJECT.some((field) => known[field] !== input[field]))
    throw new ApiError(
      'tip_fixed',
      'Only the time and the note can change. Withdraw the tip and give a new one.',
    );
  return tipById(scope, params.id);
}

export async function vote(scope: Scope, tipId: string, confirms: boolean) {
  await tipById(scope, tipId);
  await scope.db
    .insertInto('tipVotes')
    .values({ tipId, confirms })
    .onConflict((known) => known.columns(['tipId', 'memberId']).doUpdateSet({ confirms }))
    .execute();
  return tipById(scope, tipId);
}
