import { csvLines, csvStart } from '@spotter/domain/table/write-csv';
import { CSV, Streamed } from '../../core/http/streamed.ts';
import { LIVERY_COLUMNS, verifiedLiveries } from './liveries.ts';

const TITLES = [
  'registration',
  'airline_icao',
  'airline',
  'type_icao',
  'livery',
  'kind',
  'starts_on',
  'ends_on',
];
const AIRCRAFT_PER_PART = 400;

export const exportLiveries = () =>
  new Streamed(CSV, async (db, after = '') => {
    const aircraft = verifiedLiveries(db)
      .select('registration')
      .distinct()
      .where('registration', '>', after)
      .orderBy('registration')
      .limit(AIRCRAFT_PER_PART);
    const rows = await verifiedLiveries(db)
      .leftJoin('airlines', 'airlines.icao', 'liveries.airline')
      .select([...LIVERY_COLUMNS, 'airlines.name as airlineName'])
      .where('registration', 'in', aircraft)
      .orderBy('registration')
      .orderBy('endsOn')
      .execute();
    // prettier-ignore
    const lines = rows.map((row) => [row.registration, row.airline, row.airlineName, row.type, row.name, row.kind, row.startsOn, row.endsOn]);
    return {
      text: (after ? '' : csvStart(TITLES)) + csvLines(lines),
      nextCursor: rows.at(-1)?.registration ?? null,
    };
  });
