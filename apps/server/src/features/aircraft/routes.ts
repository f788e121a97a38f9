import { aircraftEndpoints, liveryEndpoints } from '@spotter/domain/aircraft/endpoints';
import { liveryInput } from '@spotter/domain/aircraft/livery';
import { berlinDayOf } from '@spotter/domain/time/berlin';
import { editing, type Saving } from '../../core/http/editing.ts';
import { implement } from '../../core/http/implement.ts';
import { nearestAirport, searchAirports, selectAirports } from './airports.ts';
import { importLiveries, listLiveries } from './liveries.ts';
import { readCheck, removeCheck, saveCheck } from './livery-checks.ts';
import { exportLiveries } from './livery-export.ts';
import { decide, listProposals, propose, saveLivery } from './proposals.ts';
import { describeAircraft, searchAircraft, searchAirlines, searchTypes } from './search.ts';

const putLivery = (scope: Saving<typeof liveryInput>) => saveLivery(scope, scope.params.id, scope.body);

const referenceRoutes = implement(aircraftEndpoints, {
  'GET /airports': ({ db, query }) => searchAirports(db, query),
  'GET /airports/nearest': async ({ db, query }) => ({ airport: await nearestAirport(db, query) }),
  'GET /airports/:code': ({ db, params }) =>
    selectAirports(db).where('code', '=', params.code).executeTakeFirstOrThrow(),
  'GET /airlines': ({ db, query }) => searchAirlines(db, query.q),
  'GET /aircraft-types': ({ db, query }) => searchTypes(db, query.q),
  'GET /aircraft': ({ db, query }) => searchAircraft(db, query.q),
  'GET /aircraft/:registration': ({ db, params }) => describeAircraft(db, params.registration),
});

const liveryRoutes = implement(liveryEndpoints, {
  'GET /liveries': ({ db, query }) => listLiveries(db, query),
  'PUT /liveries/:id': putLivery,
  'PATCH /liveries/:id': editing('liveries', liveryInput, putLivery),
  'DELETE /liveries/:id': ({ db, params }) => db.deleteFrom('liveries').where('id', '=', params.id).execute(),
  'GET /liveries/export': exportLiveries,
  'POST /liveries/import': async ({ db, now, body: { rows, preview } }) => ({
    outcomes: await importLiveries(db, rows, { preview, today: berlinDayOf(now) }),
  }),
  'GET /posts/:id/livery-check': (scope) => readCheck(scope, scope.params.id),
  'PUT /posts/:id/livery-check': (scope) => saveCheck(scope, scope.params.id, scope.body.confirms),
  'DELETE /posts/:id/livery-check': (scope) => removeCheck(scope, scope.params.id),
  'GET /livery-proposals': (scope) => listProposals(scope, scope.query),
  'PUT /livery-proposals/:id': (scope) => propose(scope, scope.params.id, scope.body),
  'DELETE /livery-proposals/:id': ({ db, member, params }) =>
    db.deleteFrom('liveries').where('id', '=', params.id).where('proposedBy', '=', member.id).execute(),
  'POST /livery-proposals/:id/decision': (scope) => decide(scope, scope.params.id, scope.body.verified),
});

export const aircraftRoutes = [...referenceRoutes, ...liveryRoutes];
