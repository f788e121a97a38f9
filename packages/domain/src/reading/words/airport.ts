import { airlines } from '../../aircraft/airlines.ts';
import type { Airport } from '../../aircraft/airport.ts';
import { airportByCode, airports, findAirports } from '../../aircraft/airports.ts';
import { regionalAirport } from '../../aircraft/regional-airports.ts';
import { fold } from '../../text/fold.ts';

const LARGE = 3;
const LONGEST_NAME = 4;

/** Codes of airports that a photo's name more likely uses as a word, a month or a camera's abbreviation. */
const WORDS = new Set(
  `ADD AIR AND ANA APP ARE ART AUG AUS BAD BAR BIG BOX BUS CAN CAR DAD DAS DAY DEC DEM DEN DER DES DIE DNG DSC END FEB FLY
  FOR FOG GPS HAS HDR HER HIS ICE IMG JAN JET JPG JUL JUN LED LOS LOT LOW MAD MAN MAR MAX MAY MIT NEO NEU NEW NOV OCT OFF
  OLD ONE OUT PAD PEN PER PIC PRO RAW RED RUN RWY SAN SAT SAW SEA SEE SEP SET SKY SUN TAG TAP THE TIF TOP TWO UND USA VAN
  VON WAS WEB WET KIND LEAD LICK LIME LIMA LIRA SAME SALE WALL WARM EDGE EDIT EDDY SEAT`.split(/\s+/),
);
/** Those of the words that are so well known as airports that capitals are enough. */
const KNOWN_IN_CAPITALS = new Set('ADD CAN DEN LED MAD MAN PER SAN SAW SEA'.split(' '));
const AIRLINE_CODES = new Set(airlines.flatMap(({ icao, name }) => [icao, name.toUpperCase()]));
const BEFORE_PLACE = /^(at|@|in|bei|departing|leaving|approaching|flughafen|airport)$/i;
const AFTER_PLACE = /^(airport|flughafen|international|intl)$/i;
const AIRLINE_WORD = /^(air|airlines?|airways|aviation|express|cargo)$/i;

/** Whether a code needs no other sign that it means a place. A name in small letters must be about an aircraft. */
function standsAlone(word: string, airport: Airport, isAboutAircraft: boolean) {
  const code = word.toUpperCase();
  const isCapital = word === code;
  if (WORDS.has(code) && !(isCapital && KNOWN_IN_CAPITALS.has(code))) return false;
  if (airport.scanned || airport.closed) return isCapital || word === word.toLowerCase();
  if (AIRLINE_CODES.has(code)) return false;
  const isKnown = airport.size === LARGE || regionalAirport(airport.code) !== undefined;
  if (isCapital) return isKnown || (isAboutAircraft && code.length === 4);
  return word === word.toLowerCase() && isAboutAircraft && airport.size === LARGE;
}

let ownNames: Set<string> | undefined;

/** Names that mean an airport wherever they stand: the region's cities, and the likes of Heathrow and Schiphol. */
function isOwnName(name: string) {
  ownNames ??= new Set(
    airports.flatMap(({ name, city, aliases, size, scanned, closed, timeZone }) => {
      const beyondCity = fold(name)
        .replace(fold(city), '')
        .replace(/\b(airport|international)\b/g, '');
      if (scanned || closed) return [city, ...aliases, beyondCity].map(fold);
      const isNear = size === LARGE && timeZone.startsWith('Europe/') && fold(name).includes(fold(city));
      return isNear && /^\s*\w{6,}\s*$/.test(beyondCity) ? fold(beyondCity) : [];
    }),
  );
  return ownNames.has(fold(name));
}

interface Mention {
  airport: Airport;
  /** A code after "at" says the most, and a bare city the least. */
  weight: number;
}

function mentionAt(words: string[], at: number, isAboutAircraft: boolean, day?: string): Mention | null {
  const [before = '', word = ''] = [words[at - 1], words[at]];
  const isIntroduced = BEFORE_PLACE.test(before);
  const coded = /^[a-z]{3,4}$/i.test(word) ? airportByCode(word, day) : undefined;
  if (coded && isIntroduced && word === word.toUpperCase()) return { airport: coded, weight: 5 };
  if (coded && standsAlone(word, coded, isAboutAircraft)) return { airport: coded, weight: 3 };

  for (let length = Math.min(LONGEST_NAME, words.length - at); length > 0; length--) {
    const name = words.slice(at, at + length).join(' ');
    const after = words[at + length] ?? '';
    if (name.length < 4 || /[\d@,]/.test(name) || AIRLINE_WORD.test(before) || AIRLINE_WORD.test(after))
      continue;
    const isPlace = /^\p{Lu}/u.test(name) && (isIntroduced || AFTER_PLACE.test(after));
    // In small letters, so that a word is not read as a code.
    const [airport, ...others] =
      isPlace || isOwnName(name) ? findAirports(`${name.toLowerCase()} airport`, day) : [];
    if (airport && others.length === 0 && (airport.size === LARGE || regionalAirport(airport.code)))
      return { airport, weight: (isPlace ? 2 : 1) + length / 10 };
  }
  return null;
}

/** The one airport that a text names as the place, or null. Of a route such as FRA-JFK, the region's end counts. */
export function airportIn(text: string, isAboutAircraft: boolean, day?: string) {
  // What is in quotes is the aircraft's name, and Lufthansa's are cities.
  const words = text.replace(/["„“«»][^"“”«»]*["“”«»]/g, ' ').match(/[\p{L}\d]+|[@,]/gu) ?? [];
  const mentions = words
    .flatMap((_, at) => mentionAt(words, at, isAboutAircraft, day) ?? [])
    .map(({ airport, weight }) => ({ code: airport.code, weight: weight + Number(airport.scanned) / 2 }));
  const heaviest = Math.max(...mentions.map(({ weight }) => weight));
  const [code, ...others] = new Set(
    mentions.flatMap(({ code, weight }) => (weight === heaviest ? code : [])),
  );
  return code && others.length === 0 ? code : null;
}
