import { ApiError } from '@spotter/domain/api/errors';
import type { Point } from '@spotter/domain/api/schemas';
import type { CommunityEvent, EventInput } from '@spotter/domain/events/endpoints';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import { paginate, type PageRequest } from '../../core/database/paging.ts';
import type { Scope } from '../../core/http/implement.ts';
import { withAuthors } from '../account/index.ts';
import { isWithheld } from '../moderation/index.ts';
import { tellOfChange } from './notices.ts';
import { answer } from './rsvps.ts';

const WHEN_AND_WHERE = ['startsAt', 'endsAt', 'location', 'lat', 'lng'] as const;

const events = (db: Db, memberId: string) =>
  db
    .selectFrom('events')
    .leftJoin('rsvps as own', (join) =>
      join.onRef('own.eventId', '=', 'events.id').on('own.memberId', '=', memberId),
    )
    .select([
      'id',
      'authorId',
      'title',
      'description',
      'location',
      'startsAt',
      'endsAt',
      'cancelled',
      'revision',
    ])
    .select([
      'own.answer as ownAnswer',
      isWithheld.as('withheld'),
      sql<Point | null>`case when lat is not null then json_build_object('lat', lat, 'lng', lng) end`.as(
        'point',
      ),
      sql<number>`(select count(*) from rsvps where event_id = events.id and answer = 'going')`.as(
        'goingCount',
      ),
    ]);

export async function listEvents(scope: Scope, { past, ...page }: PageRequest & { past: boolean }) {
  const listed = events(scope.db, scope.member.id)
    .where(isWithheld, '=', false)
    .where('endsAt', past ? '<=' : '>', scope.now.toISOString());
  const { items, nextCursor } = await paginate(listed, page, ['startsAt', 'id'], past ? 'desc' : 'asc');
  return { items: await withAuthors(scope, items), nextCursor };
}

export async function readEvent(scope: Scope, id: string) {
  const row = await events(scope.db, scope.member.id).where('id', '=', id).executeTakeFirstOrThrow();
  const [event] = await withAuthors(scope, [row]);
  return event as CommunityEvent;
}

export async function saveEvent({ db, now }: Scope, id: string, { point, ...details }: EventInput) {
  if (new Date(details.endsAt) <= now) throw new ApiError('event_over', 'The event must end in the future.');
  const values = { ...details, lat: point?.lat ?? null, lng: point?.lng ?? null };
  const before = await db.selectFrom('events').selectAll().where('id', '=', id).executeTakeFirst();
  const event = await db
    .insertInto('events')
    .values({ id, ...values })
    .onConflict((known) => known.column('id').doUpdateSet(values))
    .returningAll()
    .executeTakeFirstOrThrow();
  if (!before) await answer(db, id, 'going');
  else if (WHEN_AND_WHERE.some((field) => before[field] !== event[field]))
    await tellOfChange({ db, now }, event, before);
}

export async function cancelEvent({ db, now }: Scope, id: string) {
  const event = await db
    .updateTable('events')
    .set({ cancelled: true })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await tellOfChange({ db, now }, event);
}

export async function deleteEvent({ db, member }: Scope, id: string) {
  await db.deleteFrom('events').where('id', '=', id).execute();
  const left = await db
    .selectFrom('events')
    .select('id')
    .where('id', '=', id)
    .where('authorId', '=', member.id)
    .execute();
  if (left.length > 0)
    throw new ApiError('cancel_first', 'Cancel the event first, so that its attendees hear of it.');
}
