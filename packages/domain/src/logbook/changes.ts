import type { Change, Changes } from '../api/change.ts';
import type { ApiRequest } from '../api/client.ts';
import { defineRecords, inPages, itself, mapItems, patchOf } from '../api/records.ts';
import { sightings } from '../sightings/changes.ts';
import type { logbookEndpoints } from './endpoints.ts';
import type { Entry } from './entry.ts';

export type NewEntry = ApiRequest<'PUT /logbook/entries'>['body']['entries'][number];

const compare = (a: string, b: string) => Number(a > b) - Number(a < b);
const latestFirst = (a: Entry, b: Entry) => compare(b.day, a.day) || compare(b.time ?? '', a.time ?? '');

function isInLogbook(entry: Entry, { query = {} }: ApiRequest<'GET /logbook/entries'>) {
  const { q, from = entry.day, to = entry.day, registration, kind, sort, order } = query;
  const passes =
    from <= entry.day &&
    entry.day <= to &&
    (!kind || (kind === 'post') === !!entry.postId) &&
    (['airport', 'type', 'airline'] as const).every((code) => !query[code] || query[code] === entry[code]);
  const isSure = !q && !sort && !order && (!registration || registration === entry.registration);
  return passes && (isSure || undefined);
}

function isInArchive({ location, airport }: Entry, { query = {} }: ApiRequest<'GET /archive/entries'>) {
  if (query.airport && query.airport !== airport) return false;
  return query.unlocated ? !location : undefined;
}

export const entries = defineRecords<Entry>('entries', {
  'GET /logbook/entries': inPages({ takes: isInLogbook, order: latestFirst }),
  'GET /logbook/entries/:id': itself(),
  'GET /archive/entries': inPages({ takes: isInArchive, order: latestFirst }),
  'GET /archive/map': {
    map: (pins, change) =>
      mapItems(pins, (pin) => {
        if (pin.kind !== 'entry') return pin;
        const entry = change(pin.entry);
        return entry && { ...pin, entry };
      }),
  },
});

/** The calendar and the totals, once some entries have gone and others have come. */
function recounted(gone: Entry[], come: Entry[]) {
  const calendar = patchOf('GET /archive/months/:month', (days, { params }) => {
    const byDay = new Map(days.map((counted) => [counted.day, counted]));
    function add({ day }: Entry, step: number) {
      const counted = byDay.get(day) ?? { day, count: 0, photoUrl: null, livery: false };
      if (day.startsWith(params.month)) byDay.set(day, { ...counted, count: counted.count + step });
    }
    for (const entry of gone) add(entry, -1);
    for (const entry of come) add(entry, 1);
    return [...byDay.values()].filter(({ count }) => count > 0).sort((a, b) => compare(a.day, b.day));
  });
  const totals = patchOf('GET /logbook/totals', (before) => ({
    ...before,
    entries: Math.max(0, before.entries + come.length - gone.length),
    lastDay: come.reduce((last, { day }) => (last && last > day ? last : day), before.lastDay),
  }));
  return [calendar, totals];
}

function written(before: Entry[], after: Entry[]) {
  const [ids, aircraft] = [
    new Set(after.map(({ id }) => id)),
    new Set(after.map(({ registration }) => registration)),
  ];
  const flights = sightings.changeAll((flight) =>
    aircraft.has(flight.registration)
      ? { ...flight, newForMe: false, logged: flight.logged || ids.has(flight.id) }
      : flight,
  );
  return [entries.put(...after), flights, ...recounted(before, after)];
}

const BLANK = { postId: null, photoUrl: null, livery: null, time: null, airport: null, location: null };
const NO_WORDS = { place: '', model: '', operator: '', note: '' };

type Given = Omit<NewEntry, 'registration'> & Pick<Entry, 'registration'>;

const asEntry = ({
  type = null,
  airline = null,
  flightNo,
  msn = '',
  extras = [],
  ...given
}: Given): Entry => ({
  ...BLANK,
  ...NO_WORDS,
  ...given,
  type,
  airline,
  flightNo: flightNo ?? '',
  msn,
  extras,
});

export const LOGBOOK = {
  lane: () => 'logbook',
  outdates: [
    'GET /logbook/*',
    'GET /archive/*',
    'GET /collection/*',
    'GET /today/*',
    'GET /sightings/*',
    'GET /airports/:airport/plan',
    'GET /airports/:airport/fence',
    'GET /onboarding',
  ],
} as const satisfies Change<'PUT /logbook/entries'>;

export const logbookChanges = {
  'POST /logbook/entries': {
    ...LOGBOOK,
    shows: ({ body }, { known }) =>
      written([], body.entries.filter(({ id }) => !known(entries, id)).map(asEntry)),
  },
  'PUT /logbook/entries': {
    ...LOGBOOK,
    shows: ({ body }, { known }) =>
      written(
        body.entries.flatMap(({ id }) => known(entries, id) ?? []),
        body.entries.map(asEntry),
      ),
  },
  'PATCH /logbook/entries/:id': {
    ...LOGBOOK,
    shows({ params, body }, { known }) {
      const before = known(entries, params.id);
      return before ? written([before], [asEntry({ ...before, ...body })]) : [];
    },
  },
  'DELETE /logbook/entries/:id': {
    ...LOGBOOK,
    shows({ params: { id } }, { known }) {
      const before = known(entries, id);
      return [
        entries.remove(id),
        sightings.change(id, () => ({ logged: false })),
        ...recounted(before ? [before] : [], []),
      ];
    },
  },
  'POST /logbook/imports/:id/entries': { outdates: LOGBOOK.outdates },
  'DELETE /logbook/imports/:id': { outdates: [...LOGBOOK.outdates, 'GET /me/storage'] },
} satisfies Changes<typeof logbookEndpoints>;
