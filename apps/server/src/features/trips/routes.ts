import { tripEndpoints } from '@spotter/domain/trips/endpoints';
import { implement } from '../../core/http/implement.ts';
import { countTripsByDay, listTrips, photosOfTrip, saveTrip, tripById } from './trips.ts';

export const tripRoutes = implement(tripEndpoints, {
  'GET /trips': (scope) => listTrips(scope, scope.query),
  'GET /trip-days': ({ db, query }) => countTripsByDay(db, query),
  'GET /trips/:id': async (scope) => ({
    ...(await tripById(scope, scope.params.id)),
    photos: await photosOfTrip(scope, scope.params.id),
  }),
  'PUT /trips/:id': async (scope) => {
    await saveTrip(scope.db, scope.params.id, scope.body);
    return tripById(scope, scope.params.id);
  },
  'DELETE /trips/:id': ({ db, params }) => db.deleteFrom('trips').where('id', '=', params.id).execute(),
});
