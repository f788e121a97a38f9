import { problemAt, type RowProblem } from '../table/problem.ts';
import { readRecords } from '../table/read-table.ts';
import { importedSpot, type ImportedSpot } from './spot.ts';

const COLUMNS = {
  name: ['Name', 'Spot', 'Titel', 'Title', 'Bezeichnung'],
  lat: ['Breite', 'Latitude', 'lat', 'Breitengrad'],
  lng: ['Länge', 'Longitude', 'lng', 'lon', 'long', 'Längengrad'],
  position: ['Koordinaten', 'Coordinates', 'Position', 'GPS'],
  description: ['Beschreibung', 'Description'],
  runways: ['Pisten', 'Runways', 'Piste', 'Runway', 'Bahnen', 'Bahn'],
  focal: ['Brennweite', 'Focal length', 'Brennweiten', 'Focal lengths', 'Focal'],
  ladder: ['Leiter', 'Ladder'],
  accessNotes: ['Zugang', 'Access', 'Access notes', 'Anfahrt'],
};

type Field = keyof typeof COLUMNS;

/** The part of a row that cannot be read. */
type Cause = Exclude<Field, 'lat' | 'lng'> | 'row';

const NUMBER = String.raw`(\d{1,3}(?:[.,]\d+)?)`;
const DEGREES = new RegExp(
  String.raw`^([NSEOW+−-])?\s*${NUMBER}(?:\s*°\s*(?:${NUMBER}\s*['′’]\s*(?:${NUMBER}\s*(?:"|″|”|''))?)?)?\s*([NSEOW])?$`,
  'i',
);
const YES = ['ja', 'j', 'yes', 'y', 'x', '1', 'true', 'wahr'];
const NO = ['', 'nein', 'n', 'no', '-', '0', 'false', 'falsch'];

/** Decimal degrees with a point or a comma, or degrees, minutes and seconds. NaN for anything else. */
function readDegrees(text: string) {
  const [, before = '', degrees, minutes = '0', seconds = '0', after = ''] = DEGREES.exec(text.trim()) ?? [];
  const [d = NaN, m = 0, s = 0] = [degrees, minutes, seconds].map((part) => Number(part?.replace(',', '.')));
  if (m >= 60 || s >= 60) return NaN;
  return (d + m / 60 + s / 3600) * (/[SW−-]/i.test(before + after) ? -1 : 1);
}

function readPosition({ lat, lng, position }: Record<Field, string>) {
  const separator = position.includes('.') ? /\s*[,;]\s*|(?<=[NS\d])\s+(?=[\d-])/ : /\s*;\s*|,?\s+/;
  const parts = lat || lng ? [lat, lng] : position.split(separator);
  const [north = NaN, east = NaN] = parts.length === 2 ? parts.map(readDegrees) : [];
  return { lat: north, lng: east };
}

function readFocalLengths(text: string) {
  if (text === '' || text === '-') return {};
  const [, shortest, longest = shortest] =
    /^(\d+)\s*(?:mm)?\s*(?:(?:[-–—]|bis|to)\s*(\d+)\s*(?:mm)?)?$/i.exec(text) ?? [];
  return { focalMin: Number(shortest), focalMax: Number(longest) };
}

/** A spreadsheet drops the zero of "07". */
const readRunways = (text: string) => [
  ...new Set(
    text
      .toUpperCase()
      .split(/[\s,;/|+-]+/)
      .filter(Boolean)
      .map((name) => name.replace(/^\d(?!\d)/, '0$&')),
  ),
];

const FIELD_OF_PATH: Record<string, Cause> = {
  lat: 'position',
  lng: 'position',
  focalMin: 'focal',
  focalMax: 'focal',
};

/** Reads a CSV or XLSX list of spots. A row with a problem is left out and named. */
export async function readSpotFile(bytes: Uint8Array) {
  const spots: ImportedSpot[] = [];
  const problems: RowProblem<Cause>[] = [];
  for (const { sheet, line, values, overflows } of await readRecords(bytes, COLUMNS, ['name'])) {
    const ladder = values.ladder.toLowerCase();
    const { data, error } = importedSpot.safeParse({
      ...values,
      ...readPosition(values),
      ...readFocalLengths(values.focal),
      line,
      runways: readRunways(values.runways),
      ladder: YES.includes(ladder) || (NO.includes(ladder) ? false : ladder),
    });
    const path = String(error?.issues[0]?.path[0]);
    const field = overflows ? 'row' : (FIELD_OF_PATH[path] ?? (path as Cause));
    const written = {
      ...values,
      row: values.name,
      position: values.position || `${values.lat} ${values.lng}`.trim(),
    };
    if (data && !overflows) spots.push(data);
    else problems.push(problemAt({ sheet, line }, field, written[field], true));
  }
  return { spots, problems };
}
