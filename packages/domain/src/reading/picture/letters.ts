import { remembering } from '../../text/remembering.ts';
import type { Letter } from './inscription.ts';

/** Characters that blur into each other on a fuselage. */
const LOOK_ALIKES =
  '0ODQ 0UC O0CG 1IL 1IJT 17 T7Y 2Z 7Z 5S 8B3 8S6 6G 6B 9S 4A BRE EF FP PR HNM HK KX MW NW UV VY HB DB +-'.split(
    ' ',
  );
/** What is read and what is painted, where the lettering hardly differs or the recogniser favours one. */
const TWINS = '1I I1 l1 lI OQ 0Q 0D 8B S5 5S 2Z'.split(' ');
const SMALL_LIKE_CAPITAL = /[cosuvwxzjkpl]/;
const CHARACTERS = [...'+0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

/** How likely the recogniser is to be sure of one thing while another is painted there. */
const SLIPS = {
  round: 0.3,
  twin: 0.12,
  lookAlike: 0.04,
  other: 0.002,
  small: 0.05,
  extra: 0.01,
  beside: 0.06,
};

const slip = (read: string, painted: string) => {
  if (read === painted) return 1;
  if (read.toUpperCase() === painted) return SMALL_LIKE_CAPITAL.test(read) ? 0.5 : SLIPS.small;
  if (/^[0O]{2}$/.test(read + painted)) return SLIPS.round;
  if (TWINS.includes(read + painted)) return SLIPS.twin;
  return LOOK_ALIKES.some((group) => group.includes(read) && group.includes(painted)) ? SLIPS.lookAlike : 0;
};

const slipsOf = remembering((read) =>
  Object.fromEntries(CHARACTERS.map((painted) => [painted, slip(read, painted)])),
);

/** A place of an inscription, as the logarithms of how well it fits each thing that could be painted there. */
interface Place {
  characters: Record<string, number>;
  dash: number;
  /** Nothing is there, in the middle of the registration. */
  nothing: number;
  /** Something else is there, before or after the registration: a flag is often read as a letter. */
  beside: number;
  isGap: boolean;
}

function placeOf(letter: Letter): Place {
  const read = Object.entries(letter);
  const share = (pattern: RegExp) =>
    read.reduce((sum, [each, odds]) => sum + (pattern.test(each) ? odds : 0), 0);
  const fit = (painted: string) =>
    read.reduce((sum, [each, odds]) => sum + (each ? odds * (slipsOf(each)[painted] ?? 0) : 0), SLIPS.other);
  const noLetter = share(/^[^A-Za-z\d]?$/);
  return {
    characters: Object.fromEntries(CHARACTERS.map((painted) => [painted, Math.log(fit(painted))])),
    dash: Math.log(share(/^-$/) + share(/^[^A-Za-z\d]$/) / 4 + SLIPS.extra),
    nothing: Math.log(Math.min(1, noLetter - 0.9 * share(/^-$/) + SLIPS.extra)),
    beside: Math.log(Math.min(1, noLetter + SLIPS.beside)),
    isGap: share(/^ $/) > 0.5,
  };
}

const WORD_BESIDE = Math.log(0.2);

/** What it costs to leave out the places before each index. Beyond a gap stands another word, of whatever length. */
function costsOfSkipping(places: Place[]) {
  const costs = [0];
  for (const { beside, isGap } of places)
    costs.push(isGap ? Math.max(WORD_BESIDE, costs.at(-1) ?? 0) : (costs.at(-1) ?? 0) + beside);
  return costs;
}

/** A character that fits is this much likelier than by chance. */
export const CHARACTER_GAIN = Math.log(30);
const DASH_GAIN = Math.log(12);
const UNREAD = { character: Math.log(0.05), dash: Math.log(0.15) };

export interface Line {
  places: Place[];
  before: number[];
  after: number[];
}

export function lineOf(letters: Letter[]): Line {
  const places = letters.map(placeOf);
  return { places, before: costsOfSkipping(places), after: costsOfSkipping([...places].reverse()).reverse() };
}

/** The logarithm of the odds that the line shows `text`, in capitals, and not just anything: an edit distance. */
export function logOddsOf({ places, before, after }: Line, text: string) {
  let row = before;
  for (const painted of text) {
    const isDash = painted === '-';
    const unread = isDash ? UNREAD.dash : UNREAD.character;
    const next = [(row[0] ?? 0) + unread];
    places.forEach(({ characters, dash, nothing }, at) => {
      const fit = isDash ? dash + DASH_GAIN : (characters[painted] ?? -Infinity) + CHARACTER_GAIN;
      next.push(Math.max((row[at] ?? 0) + fit, (row[at + 1] ?? 0) + unread, (next[at] ?? 0) + nothing));
    });
    row = next;
  }
  return Math.max(...row.map((odds, at) => odds + (after[at] ?? 0)));
}
