import { ApiError } from '@spotter/domain/api/errors';
import { relayEndpoints } from '@spotter/domain/relays/endpoints';
import { destinationOf, type Relay } from '@spotter/domain/relays/relay';
import { implement } from '../../core/http/implement.ts';
import { enqueue } from '../../core/queue/job.ts';
import { relayJob } from './queue.ts';

export const relayRoutes = implement(relayEndpoints, {
  'GET /admin/relays': ({ db }) =>
    db
      .selectFrom('relays')
      .select(['id', 'airport', 'language', 'vendor', 'target', 'sentAt', 'problem'])
      .orderBy('airport')
      .orderBy('id')
      .$castTo<Relay>()
      .execute(),

  'PUT /admin/relays/:id': async ({ db, params: { id }, body, settings }) => {
    if (settings.DEMO) throw new ApiError('demo_sends_nothing', 'The demo calls no outside service.');
    const { airport, language, vendor } = body;
    const { target, token } = destinationOf(body);
    await db
      .selectFrom('airports')
      .select('code')
      .where((eb) => eb.and({ code: airport, watched: true }))
      .executeTakeFirstOrThrow();
    const twin = await db
      .selectFrom('relays')
      .select('id')
      .where((eb) => eb.and({ airport, vendor, target }))
      .executeTakeFirst();
    if (twin?.id === id) return;
    if (twin) throw new ApiError('already_connected', 'This airport is connected to that channel already.');
    await db.insertInto('relays').values({ id, airport, language, vendor, target, token }).execute();
    await enqueue(db, relayJob, {});
  },

  'DELETE /admin/relays/:id': ({ db, params }) =>
    db.deleteFrom('relays').where('id', '=', params.id).execute(),
});
