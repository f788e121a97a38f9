import { archiveEndpoints } from '@spotter/domain/archive/endpoints';
import { implement } from '../../core/http/implement.ts';
import { daysOf } from './calendar.ts';
import { listCommunityAircraft, listLiveries, summaryOf } from './collection.ts';
import { listEntries, locate } from './entries.ts';
import { listFleetAircraft, listFleets } from './fleets.ts';
import { pinsIn } from './map.ts';
import { listAircraft, listGroups } from './own-aircraft.ts';

export const archiveRoutes = implement(archiveEndpoints, {
  'GET /archive/months/:month': (scope) => daysOf(scope, scope.params.month),
  'GET /archive/map': (scope) => pinsIn(scope, scope.query),
  'GET /archive/entries': (scope) => listEntries(scope, scope.query),
  'PUT /archive/location': ({ db, body }) => locate(db, body.ids, body.location),

  'GET /collection/summary': ({ db }) => summaryOf(db),
  'GET /collection/groups': (scope) => listGroups(scope, scope.query),
  'GET /collection/aircraft': (scope) => listAircraft(scope, scope.query),
  'GET /collection/liveries': ({ db, query }) => listLiveries(db, query),
  'GET /collection/fleets': ({ db }) => listFleets(db),
  'GET /collection/fleet-aircraft': ({ db, query }) => listFleetAircraft(db, query),
  'GET /collection/community': (scope) => listCommunityAircraft(scope, scope.query),
});
