import { identifyType, typeByIcao } from '../aircraft/aircraft-types.ts';
import { findAirline } from '../aircraft/airlines.ts';
import { parseRegistration, registrationKey } from '../aircraft/registration.ts';
import type { RuleKind } from './rule.ts';

export interface Subject {
  value: string;
  label: string;
}

interface Kind {
  /** The subject in the spelling that sightings use, or null if the text cannot be one. */
  read(text: string): Subject | null;
  /** Whether all that the value `narrow` matches is matched by `wide` too. */
  covers(wide: string, narrow: string): boolean;
}

const named = (value: string | null, label?: string) => (value ? { value, label: label ?? value } : null);

/** `private.prefix_keys` has these lengths. */
const BEGINNING = /^[A-Z0-9+]{2,5}\*$/;

const beginningOf = (text: string) =>
  BEGINNING.test(registrationKey(text)) ? text.replace(/\s/g, '').toUpperCase() : null;

const RULE_KINDS: Record<RuleKind, Kind> = {
  livery: { read: () => ({ value: '', label: '' }), covers: () => true },
  registration: {
    read: (text) => named(beginningOf(text) ?? parseRegistration(text)),
    covers: (wide, narrow) =>
      wide.endsWith('*')
        ? registrationKey(narrow).startsWith(registrationKey(wide).slice(0, -1))
        : wide === narrow,
  },
  type: {
    read(text) {
      const { icao, family } = identifyType(text);
      // A few ICAO codes have no digit, such as GLEX, and cannot be told from a word unless they are listed.
      return named(icao ?? family ?? (/^[A-Z0-9]{2,4}$/.test(text) ? text : null), typeByIcao(icao)?.name);
    },
    covers: (wide, narrow) => wide === narrow || wide === typeByIcao(narrow)?.family,
  },
  airline: {
    read(text) {
      // Boards name charter airlines that no list has, and those match by that name.
      const airline = findAirline(text);
      return named(airline?.icao ?? text, airline?.name);
    },
    covers: (wide, narrow) => registrationKey(wide) === registrationKey(narrow),
  },
};

/** What a rule or an exclusion is about. Null if the text cannot be one of that kind. */
export const readSubject = (kind: RuleKind, text: string) => RULE_KINDS[kind].read(text.trim());

type Stored = { kind: RuleKind; value: string };

/** Whether an exclusion leaves nothing of a rule. */
export const leavesNothing = (exclusion: Stored, rule: Stored) =>
  exclusion.kind === rule.kind && RULE_KINDS[rule.kind].covers(exclusion.value, rule.value);
