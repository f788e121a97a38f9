import { identifyType, typeByIcao } from '../aircraft/aircraft-types.ts';
import { findAirline } from '../aircraft/airlines.ts';
import { isFlightNumber } from '../aircraft/is-flight-number.ts';
import { hasNationalMark, parseRegistration, registrationKey } from '../aircraft/registration.ts';

export interface TypedAircraft {
  registration: string;
  type?: string | null;
  /** A family, such as "Boeing 747". */
  model?: string;
  flightNo?: string;
}

const JOINING = /^(und|and|u\.|&|sowie|dann|then)$/i;
const RUNWAY = /^\d\d[LCR]$/i;
/** 73-7123 is an American serial, and no Boeing. */
const NUMERIC_SERIAL = /^\d\d-?\d{2,5}$/;

/** Spaces separate too, except within "HB JMJ", "54 + 01" or "LH 400". */
function wordsOf(text: string) {
  const words: string[] = [];
  for (const part of text.split(/[,;/\n]/)) {
    const tokens = part
      .replace(/ ?([+-]) ?/g, '$1')
      .split(/\s+/)
      .filter(Boolean);
    while (tokens.length) {
      const startsWithMark =
        /^(?!N\d)(\w\w?|A4O|A9C)$/i.test(tokens[0] ?? '') && /^\w+$/.test(tokens[1] ?? '');
      words.push(tokens.splice(0, startsWithMark ? 2 : 1).join(' '));
    }
  }
  return words;
}

/** What a word says, or null. A plain word is no registration, though "Delta" would do for D-ELTA. */
function meaningOf(word: string): Partial<TypedAircraft> | null {
  const registration = parseRegistration(word);
  const isPlain = !/[\d+-]/.test(word);
  // B747-8 has the letters of B-7478, but not its dash.
  const isMarked = hasNationalMark(word) && registration === parseRegistration(registrationKey(word));
  if (!isMarked && !NUMERIC_SERIAL.test(word)) {
    // Before flight numbers, since Aegean has a flight A3 80.
    const { icao, family } = identifyType(word);
    if (typeByIcao(icao)) return { type: icao };
    if (family) return { type: null, model: family };
  }
  if (isFlightNumber(word)) return { flightNo: registrationKey(word) };
  const isAircraft = isPlain ? isMarked && !findAirline(word) : !RUNWAY.test(word);
  return registration && isAircraft ? { registration } : null;
}

/** Reads a typed list. A type or flight number belongs to the registration before it. */
export function readTypedList(text: string) {
  const aircraft = new Map<string, TypedAircraft>();
  const refused: string[] = [];
  let latest: TypedAircraft | undefined;
  for (const word of wordsOf(text).filter((each) => !JOINING.test(each))) {
    const meaning = meaningOf(word);
    if (meaning?.registration) {
      latest = aircraft.get(meaning.registration) ?? { registration: meaning.registration };
      aircraft.set(latest.registration, latest);
    } else if (meaning && latest && !Object.keys(meaning).some((field) => latest && field in latest))
      Object.assign(latest, meaning);
    else refused.push(word);
  }
  return { aircraft: [...aircraft.values()], refused };
}
