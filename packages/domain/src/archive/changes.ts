import type { Changes } from '../api/change.ts';
import { entries, LOGBOOK } from '../logbook/changes.ts';
import type { archiveEndpoints } from './endpoints.ts';

export const archiveChanges = {
  'PUT /archive/location': {
    ...LOGBOOK,
    outdates: [...LOGBOOK.outdates, 'GET /posts/:id'],
    shows: ({ body: { ids, location } }, { known }) => [
      entries.put(...ids.flatMap((id) => known(entries, id) ?? []).map((entry) => ({ ...entry, location }))),
    ],
  },
} satisfies Changes<typeof archiveEndpoints>;
