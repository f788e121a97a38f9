import type { ApiKey } from '@spotter/domain/api/client';

export const TRIP_VIEWS: ApiKey[] = [
  'GET /trips',
  'GET /trips/:id',
  'GET /trip-days',
  'GET /today',
  'GET /today/preview',
  'GET /sightings/:id',
];
