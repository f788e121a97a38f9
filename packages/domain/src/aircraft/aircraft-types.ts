import { foldTight } from '../text/fold.ts';
import { FAMILY_TABLE, TYPE_TABLES } from './data/aircraft-types.ts';
import { rowsOf } from './data/rows.ts';

const BODIES = { j: 'jumbo', w: 'widebody', n: 'narrowbody', t: 'turboprop' } as const;

export type AircraftBody = (typeof BODIES)[keyof typeof BODIES];

export interface AircraftType {
  icao: string;
  name: string;
  family: string | null;
  body: AircraftBody;
  category: keyof typeof TYPE_TABLES;
}

/** What a text says about an aircraft. "Boeing 747" names a family but no type. */
export interface TypeIdentity {
  icao: string | null;
  family: string | null;
}

const spelling = (codes = '', pattern = '') => ({
  codes: codes.split(' ').filter(Boolean),
  pattern: new RegExp(`^(${pattern})`),
});

const typeSpellings = Object.entries(TYPE_TABLES).flatMap(([category, table]) =>
  rowsOf(table).map(([icao, name, family, body, codes, pattern]) => ({
    type: {
      icao,
      name,
      family: family || null,
      body: BODIES[body as keyof typeof BODIES],
      category,
    } as AircraftType,
    ...spelling(codes, pattern),
  })),
);
const familySpellings = rowsOf(FAMILY_TABLE).map(([family = '', codes, pattern]) => ({
  family,
  ...spelling(codes, pattern),
}));

export const aircraftTypes = typeSpellings.map(({ type }) => type);
export const typeFamilies = [...new Set(aircraftTypes.flatMap(({ family }) => family ?? []))];

const byIcao = new Map(aircraftTypes.map((type) => [type.icao, type]));
export const typeByIcao = (icao: string | null | undefined) => byIcao.get(icao ?? '');
export const typesOfFamily = (family: string) => aircraftTypes.filter((type) => type.family === family);

const ofType = ({ icao, family }: AircraftType): TypeIdentity => ({ icao, family });
const ofFamily = (family: string): TypeIdentity => ({ icao: null, family });

/** Later entries win, so an ICAO code is never read as anything else. */
const byExactName = new Map<string, TypeIdentity>([
  ...familySpellings.flatMap(({ family, codes }) =>
    codes.map((code) => [foldTight(code), ofFamily(family)] as const),
  ),
  ...typeFamilies.map((family) => [foldTight(family), ofFamily(family)] as const),
  ...typeSpellings.flatMap(({ type, codes }) =>
    [...codes, type.name].map((code) => [foldTight(code), ofType(type)] as const),
  ),
  ...aircraftTypes.map((type) => [foldTight(type.icao), ofType(type)] as const),
]);

const MAKERS =
  /^(AIRBUS|INDUSTRIE|HELICOPTERS|EUROCOPTER|BOEING|EMBRAER|BOMBARDIER|CANADAIR|MITSUBISHI|DEHAVILLAND|CANADA|MCDONNELL|DOUGLAS|LOCKHEED|MARTIN|BRITISH|AEROSPACE|BAE|AVRO|AEROSPATIALE|ALENIA|FAIRCHILD|DORNIER|BEECHCRAFT|BEECH(?!JET)|RAYTHEON|CESSNA|PIPER|PILATUS|PIAGGIO|DASSAULT|DIAMOND|CIRRUS|DAHER|SOCATA|ANTONOV|ILYUSHIN|ILJUSCHIN|TUPOLEV|SUKHOI|COMAC|JUNKERS|PANAVIA|NORTHROP|HONDA(?!JET)|BRITTENNORMAN|LET)+/;
const MAX_MODEL_LENGTH = 100;
const UNKNOWN: TypeIdentity = { icao: null, family: null };

/** Reads an ICAO code, an IATA code or a model name in any common spelling. */
export function identifyType(text: string | null | undefined): TypeIdentity {
  const upper = (text ?? '').trim().slice(0, MAX_MODEL_LENGTH).toUpperCase();
  const named = byExactName.get(foldTight(upper));
  if (named) return named;
  const inBrackets = typeByIcao(/\((\w{3,4})\)/.exec(upper)?.[1]);
  if (inBrackets) return ofType(inBrackets);

  const model = upper.replace(/[^A-Z0-9]/g, '').replace(MAKERS, '');
  const family = familySpellings.find(({ pattern }) => pattern.test(model))?.family;
  // "A319/A320" starts like one type but names several.
  if (family === 'Airbus A320 family') return ofFamily(family);
  const type = typeSpellings.find(({ pattern }) => pattern.test(model))?.type;
  if (type) return ofType(type);
  if (family) return ofFamily(family);
  const afterMaker = typeByIcao(model);
  if (afterMaker) return ofType(afterMaker);
  // Thousands of rarer types have a code that the table lacks.
  return /^[A-Z][A-Z0-9]{3}$/.test(upper) && /\d/.test(upper) ? { icao: upper, family: null } : UNKNOWN;
}

/** The ICAO code for a model name or code, or null if it names no single type. */
export const resolveType = (text: string | null | undefined) => identifyType(text).icao;
