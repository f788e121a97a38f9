import { NOTHING, type Changes } from '../api/change.ts';
import { defineRecords, inField, itself, mapItems } from '../api/records.ts';
import type { sightingEndpoints } from './endpoints.ts';
import type { ListedSighting } from './sighting.ts';

export const sightings = defineRecords<ListedSighting>('sightings', {
  'GET /today': inField('highlights'),
  'GET /today/preview': inField('highlights'),
  'GET /sightings': inField('items'),
  'GET /sightings/:id': itself(),
  'GET /airports/:airport/fence': inField('flights'),
  'GET /airports/:airport/plan': {
    map: (plan, change) => ({
      ...plan,
      entries: mapItems(plan.entries, (entry) => {
        const sighting = change(entry.sighting);
        return sighting && { ...entry, sighting };
      }),
    }),
  },
});

export const sightingChanges = {
  // A broadcast says when the scan has ended.
  'POST /admin/scan': NOTHING,
} satisfies Changes<typeof sightingEndpoints>;
