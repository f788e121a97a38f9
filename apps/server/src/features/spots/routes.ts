import { spotEndpoints } from '@spotter/domain/spots/endpoints';
import { advise } from '@spotter/domain/spots/forecast/advise';
import { spotInput } from '@spotter/domain/spots/spot';
import { editing, type Saving } from '../../core/http/editing.ts';
import { implement, type Scope } from '../../core/http/implement.ts';
import { loadAirfield } from './forecast/airfield.ts';
import { planDay } from './forecast/day-plan.ts';
import { readHabits, saveHabits } from './forecast/habits.ts';
import { planWeek } from './forecast/week.ts';
import { importSpots } from './import.ts';
import { runwayNames } from './layout.ts';
import { airportsWithSpots, readSpot, spotsAt, surroundingsOf } from './read.ts';
import { askForViewpoints } from './viewpoints.ts';
import { checkIn, deleteSpot, detailsOf, rateSpot, saveSpot, setClosure } from './write.ts';

/** Answers a write with the spot as it is afterwards. */
const thenRead =
  <Input extends Scope & { params: { id: string } }>(write: (input: Input) => Promise<unknown>) =>
  async (input: Input) => {
    await write(input);
    return readSpot(input, input.params.id);
  };

const deleteOwn = (table: 'spotRatings' | 'checkIns') =>
  thenRead(({ db, member, params }) =>
    db.deleteFrom(table).where('spotId', '=', params.id).where('userId', '=', member.id).execute(),
  );

const putSpot = thenRead((scope: Saving<typeof spotInput>) => saveSpot(scope, scope.params.id, scope.body));

export const spotRoutes = implement(spotEndpoints, {
  'GET /spot-airports': ({ db }) => airportsWithSpots(db),
  'GET /spot-surroundings': ({ db, query }) => surroundingsOf(db, query),
  'GET /spots': async (scope) => {
    await askForViewpoints(scope, scope.query.airport);
    return spotsAt(scope.db, scope.query.airport);
  },
  'GET /spots/:id': (scope) => readSpot(scope, scope.params.id),
  'PUT /spots/:id': putSpot,
  'PATCH /spots/:id': editing('spots', spotInput, putSpot, detailsOf),
  'DELETE /spots/:id': (scope) => deleteSpot(scope, scope.params.id),
  'POST /spots/import': ({ db, body }) => importSpots(db, body.spots, body),
  'PUT /spots/:id/closure': thenRead((scope) => setClosure(scope, scope.params.id, scope.body.reason)),
  'DELETE /spots/:id/closure': thenRead((scope) => setClosure(scope, scope.params.id, null)),
  'PUT /spots/:id/rating': thenRead((scope) => rateSpot(scope, scope.params.id, scope.body.stars)),
  'DELETE /spots/:id/rating': deleteOwn('spotRatings'),
  'PUT /spots/:id/check-in': thenRead((scope) => checkIn(scope, scope.params.id, scope.query)),
  'DELETE /spots/:id/check-in': deleteOwn('checkIns'),

  'GET /airports/:airport/advice': async (scope) =>
    advise(await loadAirfield(scope, scope.params.airport), scope.query.direction, new Date(scope.query.at)),
  'GET /airports/:airport/plan': (scope) => planDay(scope, scope.params.airport, scope.query.day),
  'GET /week': (scope) => planWeek(scope, scope.query.airports?.split(',')),
  'GET /airports/:airport/habits': async ({ db, params }) => ({
    runways: await runwayNames(db, params.airport),
    habits: await readHabits(db, params.airport),
  }),
  'PUT /airports/:airport/habits': ({ db, params, body }) => saveHabits(db, params.airport, body),
});
