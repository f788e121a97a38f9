import { dateReader, type DateOrder } from '../table/dates.ts';
import { problemAt, type RowProblem } from '../table/problem.ts';
import { readRecords } from '../table/read-table.ts';
import { TABLE_LIMITS } from '../table/table-error.ts';
import { fold } from '../text/fold.ts';
import { resolveType } from './aircraft-types.ts';
import { resolveAirline } from './airlines.ts';
import { AIRCRAFT_COLUMNS } from './columns.ts';
import {
  LIVERY_KINDS,
  MAX_LIVERY_IMPORT_ROWS,
  MAX_LIVERY_NAME,
  type LiveryInput,
  type LiveryKind,
} from './livery.ts';
import { parseRegistration } from './registration.ts';

const COLUMNS = {
  ...AIRCRAFT_COLUMNS,
  name: [
    'livery',
    'Lackierung',
    'Sonderlackierung',
    'special livery',
    'livery name',
    'Bemalung',
    'Sonderbemalung',
    'scheme',
    'name',
  ],
  airlineIcao: ['airline icao', 'operator icao'],
  kind: ['kind', 'Art', 'Kategorie', 'category'],
  startsOn: ['starts on', 'since', 'from', 'start', 'start date', 'seit', 'von', 'ab', 'Beginn'],
  endsOn: ['ends on', 'until', 'to', 'end', 'end date', 'bis', 'Ende'],
};

const GERMAN_KINDS = new Map<string, LiveryKind>([
  ['allianz', 'alliance'],
  ['kunst', 'art'],
  ['werbung', 'promotion'],
  ['jubilaum', 'anniversary'],
  ['sticker', 'decal'],
  ['sonstige', 'other'],
]);

export const LIVERY_PROBLEMS = {
  registration: '"{{value}}" is not a registration.',
  name: `The livery needs a name of 1 to ${MAX_LIVERY_NAME} characters.`,
  date: '"{{value}}" is not a date.',
  period: 'The livery ends before it starts.',
  repeated: '{{value}} is in the file twice for the same time.',
  overflow: 'The row has more cells than the header.',
  airline: 'The airline "{{value}}" is unknown and was left out.',
  type: 'The type "{{value}}" is unknown and was left out.',
  kind: 'The kind "{{value}}" is unknown and was left out.',
};

export type LiveryProblem = RowProblem<keyof typeof LIVERY_PROBLEMS>;

export async function readLiveryFile(bytes: Uint8Array, thisYear: number, dateOrder?: DateOrder) {
  const limits = { ...TABLE_LIMITS, rows: MAX_LIVERY_IMPORT_ROWS };
  const records = await readRecords(bytes, COLUMNS, ['registration', 'name'], limits);
  const dateOf = dateReader(
    records.flatMap(({ values }) => [values.startsOn, values.endsOn]),
    thisYear,
    dateOrder,
  );
  const problems: LiveryProblem[] = [];
  const seen = new Set<string>();

  const rows = records.flatMap((record): LiveryInput[] => {
    const { values } = record;
    const skip = (cause: LiveryProblem['cause'], value = '') => {
      problems.push(problemAt(record, cause, value, true));
      return [];
    };
    const optional = <Value>(
      cause: LiveryProblem['cause'],
      text: string,
      value: Value | null | undefined,
    ) => {
      if (text && !value) problems.push(problemAt(record, cause, text, false));
      return value ?? null;
    };

    if (record.overflows) return skip('overflow');
    const registration = parseRegistration(values.registration);
    if (!registration) return skip('registration', values.registration);
    if (!values.name || values.name.length > MAX_LIVERY_NAME) return skip('name');
    const badDate = [values.startsOn, values.endsOn].find((text) => text && !dateOf(text));
    if (badDate) return skip('date', badDate);
    const [startsOn = null, endsOn = null] = [values.startsOn, values.endsOn].map(
      (text) => dateOf(text)?.day,
    );
    if (startsOn && endsOn && endsOn < startsOn) return skip('period');
    const slot = `${registration} ${endsOn}`;
    if (seen.has(slot)) return skip('repeated', registration);
    seen.add(slot);

    const kind =
      LIVERY_KINDS.find((name) => name === fold(values.kind)) ?? GERMAN_KINDS.get(fold(values.kind));
    const airline = resolveAirline({ icao: values.airlineIcao, name: values.airline });
    return [
      {
        registration,
        name: values.name,
        kind: optional('kind', values.kind, kind) ?? 'other',
        airline: optional('airline', values.airlineIcao || values.airline, airline),
        type: optional('type', values.type, resolveType(values.type)),
        startsOn,
        endsOn,
      },
    ];
  });
  return { rows, problems };
}
