import { regionalAirports } from '../aircraft/regional-airports.ts';
import type { Changes } from '../api/change.ts';
import type { ApiRequest } from '../api/client.ts';
import { defineRecords, inArray, itself, recount } from '../api/records.ts';
import type { Point } from '../api/schemas.ts';
import { distanceMetres } from '../geo/sphere.ts';
import type { spotEndpoints } from './endpoints.ts';
import type { Spot, SpotSummary } from './spot.ts';

/** A list has only the summary. */
type ShownSpot = SpotSummary & Partial<Spot>;

export const spots = defineRecords<ShownSpot>('spots', {
  'GET /spots': inArray({ takes: ({ airport }, { query }) => airport === query.airport }),
  'GET /spots/:id': itself(),
});

const BLANK = {
  description: '',
  accessNotes: '',
  runways: [],
  focalMin: null,
  focalMax: null,
  ladder: false,
};
const UNVISITED = {
  ratingAvg: null,
  ratingCount: 0,
  myStars: null,
  present: 0,
  checkedIn: false,
  friendsPresent: [],
};

function asSpot(
  id: string,
  { position, ...details }: ApiRequest<'PUT /spots/:id'>['body'],
  creatorId: string,
) {
  if (!position) return undefined;
  const { lat, lng } = position;
  const distance = (airport: Point) => distanceMetres(airport, position);
  const { code } = regionalAirports.reduce((a, b) => (distance(a) <= distance(b) ? a : b));
  const rest = { closed: false, closedReason: null, photo: null, goodLight: [], fromOsm: false };
  return {
    ...BLANK,
    ...UNVISITED,
    ...details,
    ...rest,
    id,
    creatorId,
    lat,
    lng,
    airport: code,
    unconfirmed: position.accuracy === undefined,
  } satisfies Spot;
}

/** Lists do not say where the member is, so their count follows what the spot's own page said. */
const withCheckIn = ({ id, present, checkedIn: was = false }: ShownSpot, checkedIn: boolean) =>
  spots.change(id, () => ({ checkedIn, present: recount(present, was, checkedIn) }));

const withStars = (spot: ShownSpot | undefined, myStars: number | null) => {
  if (!spot) return {};
  const ratingCount = recount(spot.ratingCount, !!spot.myStars, !!myStars);
  const sum = (spot.ratingAvg ?? 0) * spot.ratingCount - (spot.myStars ?? 0) + (myStars ?? 0);
  const ratingAvg = ratingCount > 0 ? sum / ratingCount : null;
  return spots.change(spot.id, () => ({ myStars, ratingCount, ratingAvg }));
};

const outdates = [
  'GET /spots/*',
  'GET /spot-airports',
  'GET /spot-surroundings',
  'GET /airports/:airport/advice',
  'GET /airports/:airport/plan',
] as const;

// Spots are where the signal is poor. All share one lane, since a check-in ends the one before it.
const QUEUED = { lane: () => 'spots', outdates };
const answered = {
  outdates,
  shows: (_: unknown, { answer }: { answer?: Spot }) => [spots.refresh(answer)],
};

export const spotChanges = {
  'PUT /spots/:id': {
    ...QUEUED,
    shows({ params, body }, { answer, me }) {
      const spot = answer ?? asSpot(params.id, body, me.id);
      return spot ? [spots.put(spot)] : [];
    },
  },
  'PATCH /spots/:id': {
    ...QUEUED,
    shows: ({ params, body: { position, photoId, ...details } = {} }, { answer }) => [
      spots.change(params.id, () => ({ ...details, ...position, ...(photoId === null && { photo: null }) })),
      spots.refresh(answer),
    ],
  },
  'DELETE /spots/:id': { ...QUEUED, shows: ({ params }) => [spots.remove(params.id)] },
  'POST /spots/import': { outdates },
  'PUT /spots/:id/closure': answered,
  'DELETE /spots/:id/closure': answered,
  'PUT /spots/:id/rating': {
    ...QUEUED,
    shows: ({ params, body }, { known }) => [withStars(known(spots, params.id), body.stars)],
  },
  'DELETE /spots/:id/rating': {
    ...QUEUED,
    shows: ({ params }, { known }) => [withStars(known(spots, params.id), null)],
  },
  'PUT /spots/:id/check-in': {
    ...QUEUED,
    shows: ({ params: { id } }, { allKnown }) =>
      allKnown(spots)
        .filter((spot) => spot.checkedIn || spot.id === id)
        .map((spot) => withCheckIn(spot, spot.id === id)),
  },
  'DELETE /spots/:id/check-in': {
    ...QUEUED,
    shows({ params }, { known }) {
      const spot = known(spots, params.id);
      return spot ? [withCheckIn(spot, false)] : [];
    },
  },
  'PUT /airports/:airport/habits': { outdates: [...outdates, 'GET /airports/:airport/habits'] },
} satisfies Changes<typeof spotEndpoints>;
