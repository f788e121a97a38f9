import { tripEndpoints } from '@spotter/domain/trips/endpoints';
import { tripInput } from '@spotter/domain/trips/trip';
import { editing, type Saving } from '../../core/http/editing.ts';
import { implement } from '../../core/http/implement.ts';
import { countTripsByDay, listTrips, photosOfTrip, saveTrip, tripById } from './trips.ts';

const putTrip = async (scope: Saving<typeof tripInput>) => {
  await saveTrip(scope.db, scope.params.id, scope.body);
  return tripById(scope, scope.params.id);
};

export const tripRoutes = implement(tripEndpoints, {
  'GET /trips': (scope) => listTrips(scope, scope.query),
  'GET /trip-days': ({ db, query }) => countTripsByDay(db, query),
  'GET /trips/:id': async (scope) => ({
    ...(await tripById(scope, scope.params.id)),
    photos: await photosOfTrip(scope, scope.params.id),
  }),
  'PUT /trips/:id': putTrip,
  'PATCH /trips/:id': editing('trips', tripInput, putTrip, tripById),
  'DELETE /trips/:id': ({ db, params }) => db.deleteFrom('trips').where('id', '=', params.id).execute(),
});
