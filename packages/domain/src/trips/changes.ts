import type { Changes } from '../api/change.ts';
import { defineRecords, inPages, itself } from '../api/records.ts';
import type { tripEndpoints } from './endpoints.ts';
import type { Trip } from './trip.ts';

export const trips = defineRecords<Trip>('trips', { 'GET /trips': inPages(), 'GET /trips/:id': itself() });

const outdates = [
  'GET /trips/*',
  'GET /trip-days',
  'GET /today/*',
  'GET /sightings/:id',
  'GET /onboarding',
] as const;

export const tripChanges = {
  'PUT /trips/:id': { outdates, shows: (_, { answer }) => [trips.refresh(answer)] },
  'PATCH /trips/:id': { outdates, shows: (_, { answer }) => [trips.refresh(answer)] },
  'DELETE /trips/:id': { outdates, shows: ({ params }) => [trips.remove(params.id)] },
} satisfies Changes<typeof tripEndpoints>;
