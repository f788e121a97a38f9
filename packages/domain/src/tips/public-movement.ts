import type { Language } from '../account/member.ts';
import type { Certainty, Reason } from '../sightings/certainty.ts';
import { CERTAINTY_WORDS } from '../sightings/reason-text.ts';
import type { Trait } from '../sightings/sighting.ts';
import { whyTexts } from '../sightings/why-text.ts';
import { dotted } from '../text/dotted.ts';
import { aircraftText, visitText, type Visit } from './tip-text.ts';

const ADSB_LOL = 'adsb.lol (ODbL)';

/**
 * The sources whose flights may be shown outside the community, each with its credit. Any other may not: no timetable's
 * terms are known to allow it. The forecast is made from legs, which can come from adsb.lol.
 */
export const OPEN_SOURCES: Record<string, string | null> = {
  'adsb.lol': ADSB_LOL,
  forecast: ADSB_LOL,
  receiver: null,
  receivers: null,
  demo: 'Demo',
  'demo-receiver': 'Demo',
  'demo-positions': 'Demo',
};

/** A highlight or a tip as anyone may see it. It names no member. */
export interface PublicMovement extends Visit {
  /** The tip's, or else the sighting's. */
  id: string;
  sightingId: string;
  kind: 'tip' | 'highlight';
  /** Or the callsign. */
  flightNo: string | null;
  farAirport: string | null;
  certainty: Certainty;
  reason: Reason | null;
  lastHereOn: string | null;
  livery: string | null;
  traits: Trait[];
  divertedFrom: string | null;
  /** It is not coming after all. */
  off: boolean;
  /** A tip's note, where its author has allowed that. It is a member's text. */
  note: string | null;
  credit: string | null;
  updatedAt: string;
}

const WORDS = {
  de: { off: 'Kommt doch nicht', data: 'Daten' },
  en: { off: 'Not coming after all', data: 'Data' },
};

/** Plain text, without the note. */
export function movementText(movement: PublicMovement, language: Language) {
  const { certainty, off, credit } = movement;
  const words = WORDS[language];
  const standing = off ? words.off : certainty !== 'confirmed' && CERTAINTY_WORDS[certainty][language];
  const lines = [
    visitText(movement, language),
    dotted(...whyTexts(movement, language)),
    credit ? `${words.data}: ${credit}` : '',
  ];
  return { title: (standing ? `${standing}: ` : '') + aircraftText(movement), lines: lines.filter(Boolean) };
}
