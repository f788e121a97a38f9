import type { ApiKey } from '@spotter/domain/api/client';

export const CHANGED_BY_TRIPS: ApiKey[] = [
  'GET /trips',
  'GET /trips/:id',
  'GET /trip-days',
  'GET /today',
  'GET /sightings/:id',
];
