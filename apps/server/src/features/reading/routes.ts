import { readingEndpoints } from '@spotter/domain/reading/endpoints';
import type { Inscription } from '@spotter/domain/reading/picture/inscription';
import { sql } from 'kysely';
import { implement } from '../../core/http/implement.ts';

export const readingRoutes = implement(readingEndpoints, {
  'PUT /readings/:id': ({ db, params, body }) =>
    db
      .insertInto('readings')
      .values({ id: params.id, frame: sql`decode(${body.frame}, 'base64')` })
      .onConflict((known) => known.doNothing())
      .execute(),
  'GET /readings/:id': ({ db, params }) =>
    db
      .selectFrom('readings')
      .select([
        sql<'waiting' | 'read' | 'unreadable'>`
          case when frame is not null then 'waiting' when inscriptions is null then 'unreadable' else 'read' end
        `.as('status'),
        sql<Inscription[]>`coalesce(inscriptions, '[]')`.as('inscriptions'),
      ])
      .where('id', '=', params.id)
      .executeTakeFirstOrThrow(),
});
