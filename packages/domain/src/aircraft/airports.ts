import { entryOf } from '../lists/entry-of.ts';
import { fold } from '../text/fold.ts';
import { airportsOf, type Airport } from './airport.ts';
import { WORLD_AIRPORT_TABLE } from './data/world-airports.generated.ts';
import { regionalAirports } from './regional-airports.ts';

/** The whole world, about 170 KB compressed. The app imports this file lazily or not at all. */
export const airports = [...regionalAirports, ...airportsOf(WORLD_AIRPORT_TABLE)];

const BER_OPENED = '2020-10-31';
const SCHOENEFELD_MERGED = '2020-10-25';

const byCode = new Map(airports.map((airport) => [airport.code, airport]));
const byIcao = new Map(
  airports.filter(({ code }) => code !== 'SXF').map((airport) => [airport.icao, airport]),
);
/** Basel has three IATA codes. */
const SECOND_CODES: Record<string, string> = { MLH: 'BSL', EAP: 'BSL' };

/** By IATA or ICAO code. With a day, EDDB is Schönefeld for as long as that had the code. */
export function airportByCode(text: string, day?: string): Airport | undefined {
  const code = text.trim().toUpperCase();
  if (code === 'EDDB' && day && day < SCHOENEFELD_MERGED) return byCode.get('SXF');
  return code.length === 3 ? byCode.get(SECOND_CODES[code] ?? code) : byIcao.get(code);
}

const FILLER = new Set(
  'airport flughafen flugplatz airfield aeroport aeropuerto aeroporto international intl int am a m an der de'.split(
    ' ',
  ),
);
const wordsOf = (text: string) =>
  [...new Set(fold(text).split(' '))].filter((word) => word && !FILLER.has(word));

interface Names {
  airport: Airport;
  words: Set<string>;
  phrases: string[];
}

let namesByWord: Map<string, Names[]> | undefined;

function indexNames() {
  const index = new Map<string, Names[]>();
  for (const airport of airports) {
    const names = [airport.city, airport.name, ...airport.aliases].map(wordsOf);
    const words = new Set([...names.flat(), fold(airport.code)]);
    const entry = { airport, words, phrases: names.map((name) => name.join(' ')) };
    for (const word of words) entryOf(index, word, () => []).push(entry);
  }
  return index;
}

function airportsNamed(text: string, day?: string) {
  const words = wordsOf(text);
  const phrase = words.join(' ');
  namesByWord ??= indexNames();
  const matches = (namesByWord.get(words[0] ?? '') ?? []).filter((names) =>
    words.every((word) => names.words.has(word)),
  );
  const exact = matches.filter((names) => names.phrases.includes(phrase));
  const found = (exact.length ? exact : matches).map(({ airport }) => airport);
  if (phrase === 'berlin' && day && day < BER_OPENED) return found.filter(({ closed }) => closed);

  // "Hamburg" is the city's main airport, and "Birmingham" the one in Europe.
  const weight = ({ scanned, size, timeZone }: Airport) =>
    Number(scanned) * 10 + size + Number(timeZone.startsWith('Europe/')) * 1.5;
  const heaviest = Math.max(...found.map(weight));
  return found.filter((airport) => weight(airport) === heaviest);
}

const MAX_PLACE_LENGTH = 120;

/**
 * The airports that a code, city or name can mean: one if it is clear, several for "London", none if unknown.
 * A code among other words, as in "Frankfurt / Main (FRA/EDDF)", decides.
 */
export function findAirports(place: string, day?: string): Airport[] {
  const text = place.trim().slice(0, MAX_PLACE_LENGTH);
  const codesIn = (part: string) =>
    (part.match(/(?<![\p{L}\d])[A-Z]{3,4}(?![\p{L}\d])/gu) ?? []).flatMap(
      (code) => airportByCode(code, day) ?? [],
    );

  // "Rom", "Linz" and "Bern" have the length of a code, but codes are not written with one capital.
  const named = /^[A-Z][a-z]+$/.test(text) ? airportsNamed(text, day) : [];
  if (named.length) return named;
  const coded = airportByCode(text, day) ?? codesIn(/\(([^()]*)\)/.exec(text)?.[1]?.toUpperCase() ?? '')[0];
  if (coded && !text.includes('(')) return [coded];
  const byName = airportsNamed(text, day);
  if (byName.length) return byName;
  if (coded) return [coded];
  const mentioned = [...new Set(codesIn(text))];
  return mentioned.length ? mentioned : airportsNamed(text.replace(/[,(].*/, ''), day);
}
