import { receiverEndpoints } from '@spotter/domain/receivers/endpoints';
import { receiverInput, receptionLevel, type ReceptionLevel } from '@spotter/domain/receivers/receiver';
import { daysAfter } from '@spotter/domain/time/days-after';
import { sql } from 'kysely';
import { editing } from '../../core/http/editing.ts';
import { afterCommit, implement } from '../../core/http/implement.ts';
import { takePush } from './push.ts';
import { decideOn, saveReceiver, selectReceivers } from './receivers.ts';
import { renewToken } from './tokens.ts';

export const receiverRoutes = implement(receiverEndpoints, {
  'GET /receivers': ({ db, member }) =>
    selectReceivers(db).where('ownerId', '=', member.id).orderBy('createdAt').execute(),
  'PUT /receivers/:id': saveReceiver,
  'PATCH /receivers/:id': editing('receivers', receiverInput, saveReceiver),
  'DELETE /receivers/:id': ({ db, params }) =>
    db.deleteFrom('receivers').where('id', '=', params.id).execute(),
  async 'POST /receivers/:id/token'({ db, member, params }) {
    await selectReceivers(db)
      .where('id', '=', params.id)
      .where('ownerId', '=', member.id)
      .executeTakeFirstOrThrow();
    return afterCommit((context) => renewToken(context.db, params.id));
  },
  'POST /receivers/push': ({ context, request }) => takePush(context, request),
  'GET /reception': ({ db, now }) =>
    db
      .selectFrom('reception')
      .distinctOn('airport')
      .select(['airport', 'level'])
      .where('heardAt', '>', daysAfter(now, -1).toISOString())
      .orderBy('airport')
      .orderBy(sql`array_position(${receptionLevel.options}::text[], level)`)
      .$narrowType<{ level: ReceptionLevel }>()
      .execute(),
  'GET /admin/receivers': ({ db }) =>
    selectReceivers(db)
      .innerJoin('profiles', 'profiles.id', 'ownerId')
      .select(['ownerId', 'displayName as ownerName'])
      .orderBy(sql`state = 'pending'`, 'desc')
      .orderBy('doubted', 'desc')
      .orderBy('receivers.createdAt')
      .execute(),
  'PUT /admin/receivers/:id/approval': ({ params }) => decideOn(params.id, 'approved'),
  'DELETE /admin/receivers/:id/approval': ({ params }) => decideOn(params.id, 'revoked'),
});
