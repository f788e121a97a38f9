import { DAY_MS } from '../../time/units.ts';
import { airportIn } from './airport.ts';
import { takeDate, type NamedTime } from './dates.ts';
import { takeRegistrations } from './registrations.ts';

export interface PhotoWords {
  /** The file's name, after the folders that it lies in, with `/` between them. */
  path: string;
  /** From the file's tags, as `readPhoto` gives them. */
  words: string[];
  /** The camera's wall clock. */
  takenAt: string | null;
}

/** What a photo's name, tags and folders say that it shows. */
export interface Subject {
  /** The main aircraft first. */
  registrations: string[];
  airport: string | null;
  /** The camera's, unless it has none or is far from the written date. */
  day: string | null;
  time: string | null;
}

/** Far more than any caption needs. It bounds the work on a file with megabytes of tags. */
const MAX_TEXT_LENGTH = 2000;
/** A camera's date that is this far from the written one is that of a scan, or of a clock that was never set. */
const OTHER_DATE_MS = 366 * DAY_MS;

function readText(text: string, today: string) {
  const dated = takeDate(text.slice(0, MAX_TEXT_LENGTH).normalize('NFC'), today);
  return { named: dated.named, ...takeRegistrations(dated.rest) };
}

function timeOf(takenAt: string | null, written: NamedTime | null | undefined, isOwn: boolean) {
  if (!takenAt) return written ?? { day: null, time: null };
  const [day = '', time = null] = takenAt.split('T');
  const isFar = written && isOwn && Math.abs(Date.parse(day) - Date.parse(written.day)) > OTHER_DATE_MS;
  return isFar ? written : { day, time };
}

/** The name counts first, then the tags, then the folders from the innermost outwards. It loads the world's airports. */
export function readWords({ path, words, takenAt }: PhotoWords, today: string): Subject {
  const folders = path.split('/');
  const name = (folders.pop() ?? '').replace(/\.[a-z][a-z\d]{1,3}$/i, '');
  const own = [name, ...words].map((text) => readText(text, today));
  const around = [...folders].reverse().map((text) => readText(text, today));

  const ownDate = own.find(({ named }) => named)?.named;
  // A date may be spread over folders, as in 2024/05/17.
  const written =
    ownDate ?? around.find(({ named }) => named)?.named ?? takeDate(folders.join('/'), today).named;
  const { day, time } = timeOf(takenAt, written, Boolean(ownDate));

  const named = own.flatMap(({ registrations }) => registrations);
  // A folder that lists several aircraft does not say which of them this photo shows.
  const filedUnder = around.find(({ registrations }) => registrations.length === 1)?.registrations ?? [];
  let airport = null;
  for (const { rest, registrations } of [...own, ...around])
    airport ??= airportIn(rest, registrations.length > 0, day ?? undefined);
  return { registrations: named.length > 0 ? [...new Set(named)] : filedUnder, airport, day, time };
}
