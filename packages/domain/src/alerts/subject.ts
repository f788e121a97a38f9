import { identifyType, typeByIcao } from '../aircraft/aircraft-types.ts';
import { findAirline } from '../aircraft/airlines.ts';
import { parseRegistration } from '../aircraft/registration.ts';
import type { RuleKind } from './rule.ts';

export interface Subject {
  value: string;
  label: string;
}

const named = (value: string | null, label?: string) => (value ? { value, label: label ?? value } : null);

const READERS: Record<RuleKind, (text: string) => Subject | null> = {
  livery: () => ({ value: '', label: '' }),
  registration: (text) => named(parseRegistration(text)),
  type(text) {
    const { icao, family } = identifyType(text);
    // A few ICAO codes have no digit, such as GLEX, and cannot be told from a word unless they are listed.
    return named(icao ?? family ?? (/^[A-Z0-9]{2,4}$/.test(text) ? text : null), typeByIcao(icao)?.name);
  },
  airline(text) {
    // Boards name charter airlines that no list has, and those match by that name.
    const airline = findAirline(text);
    return named(airline?.icao ?? text, airline?.name);
  },
};

/** What a rule or an exclusion is about, in the spelling that sightings use. Null if the text cannot be one. */
export const readSubject = (kind: RuleKind, text: string) => READERS[kind](text.trim());
