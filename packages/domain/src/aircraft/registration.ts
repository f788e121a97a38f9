import { z } from 'zod';

/** Nationality marks that are followed by a dash and three letters. */
const TWO_CHARACTER_MARKS = `
  3A 3B 3C 3D 3X 4K 4L 4O 4R 4W 4X 4Z 5A 5B 5H 5N 5R 5T 5U 5V 5W 5X 5Y 6O 6V 6W 6Y 7O 7P 7Q 7T 8P 8Q 8R
  9A 9G 9H 9J 9K 9L 9M 9N 9Q 9S 9T 9U 9V 9Y A2 A3 A5 A6 A7 A8 AP C2 C3 C5 C6 C9 CC CN CR CS CX D2 D4 D6 DQ
  E3 E5 E7 EC EI EJ EK EL EP ER ES ET EX EY H4 HA HB HC HH HR HS HV HZ J2 J3 J5 J6 J7 J8 JU JY LN LQ LV LX LY LZ
  OB OD OE OH OK OM OO OY P2 P4 PH PJ PK PP PR PS PT PU PZ S2 S5 S7 S9 SE SP ST SU SX T2 T3 T7 T8 T9
  TC TF TG TI TJ TL TN TR TS TT TU TY TZ UN UP UR V2 V3 V4 V5 V6 V7 V8 VH VN VP VQ VT XA XB XC XT XU XY
  YA YI YJ YK YL YN YR YS YU Z3 ZA ZJ ZK ZL ZM ZP ZS ZT ZU`
  .trim()
  .split(/\s+/)
  .join('|');

/** Each splits a key into what stands before and after the dash. The first that fits wins. */
const DASHED = [
  // The air forces of Spain and Australia, and NATO's own fleet.
  /^([A-Z]{1,2}\.\d\d?[A-Z]?)(\d{1,3})$/,
  /^(A\d\d)(\d{3})$/,
  /^(LX)(N\d{5})$/,
  /^(A4O|A9C|9XR)([A-Z]{2,4})$/,
  new RegExp(`^(${TWO_CHARACTER_MARKS})([A-Z]{3})$`),
  /^([DFGIM2])([A-Z]{4})$/,
  /^(C)([FGI][A-Z]{3})$/,
  /^(B)(\d[0-9A-Z]{3,4}|[HKLM][A-Z]{2})$/,
  /^(Z)([A-Z]{3})$/,
  /^(9H|T7|VP|VQ|OK|OM|LY|SP|HA|UR|EC|OY|SE|LN|HS|HZ|PH|OO|SX|VH|P4|A6|A7|4K|8Q)([0-9A-Z]{3,6})$/,
  /^(RA|RF|EK|EX|EY|ER|UN|JU|CP|OB|HB|OE|4L|RDPL)(\d{3,5}[A-Z]?)$/,
  /^(EW|HK|HP)(\d{3,5}[A-Z]{0,3})$/,
  /^(VN|EZ|UP|RP|CU)([A-Z]{1,2}\d{3,4})$/,
  /^(D|J)(\d{4})$/,
  /^(I)([A-Z]\d{3})$/,
  // Swiss and Austrian air forces.
  /^(T)(\d{3})$/,
  /^([1-8][A-Z])([A-Z]{2})$/,
];

/** The United States, Japan, South Korea and a few others write no dash. */
const UNDASHED = /^(N[1-9]\d{0,4}[A-Z]{0,2}|JA[0-9A-Z]{4}|HL\d{4}|YV\d{3,4}[A-Z]?|HI\d{3,4}|UK\d{5})$/;
const GERMAN_MILITARY = /^(\d{2}\+\d{2}|[A-Z]{2}\+\d{3})$/;
const ANY_OTHER = /^([A-Z0-9]{3,7}|[A-Z]{2,3}\d{5,6})$/;
/** The world's serials fit no list, so a dash that was typed before a number stays where it is. */
const TYPED_SERIAL = /^[A-Z0-9.]+-\d+$/;
/** Without its dash, this Dutch helicopter would be an American aircraft. */
const DUTCH_NH90 = /^N-\d{3}$/;
const SEPARATORS = /[\s\u00ad\u200b\u2010-\u2015\u2212-]+/g;

/** In an address, the `+` of 54+01 stands for a space. */
const LOST_PLUS = /^(\d\d) (\d\d)$/;

export const MAX_REGISTRATION_INPUT = 24;

/** What two spellings of one registration share. A `+` or a dot counts, since 54+01 is not 5401. */
export const registrationKey = (text: string) =>
  text.replace(LOST_PLUS, '$1+$2').replace(SEPARATORS, '').toUpperCase();

/** The proper spelling, such as D-ABYT for "dabyt", or null if the text cannot be a registration. */
export function parseRegistration(text: string): string | null {
  if (text.length > MAX_REGISTRATION_INPUT) return null;
  const key = registrationKey(text);
  const parts = text.toUpperCase().split(SEPARATORS).filter(Boolean);
  const typed = parts.length === 2 ? parts.join('-') : key;
  if (DUTCH_NH90.test(typed)) return typed;
  if (GERMAN_MILITARY.test(key) || (UNDASHED.test(key) && key.length <= 7)) return key;
  const [, mark, rest] = DASHED.find((pattern) => pattern.test(key))?.exec(key) ?? [];
  if (mark) return TYPED_SERIAL.test(typed) ? typed : `${mark}-${rest}`;
  // The country is unknown, so a dash that the member typed is the best guess.
  return ANY_OTHER.test(key) ? typed : null;
}

/** Stricter than `parseRegistration`, which also lets many plain words and numbers pass. */
export const hasNationalMark = (text: string) =>
  [GERMAN_MILITARY, UNDASHED, ...DASHED].some((pattern) => pattern.test(registrationKey(text)));

/** Takes any spelling and gives the proper one. */
export const registration = z
  .string()
  .refine((text) => parseRegistration(text) !== null, {
    error: 'This is not a registration.',
    params: { code: 'invalid_registration' },
  })
  .overwrite((text) => parseRegistration(text) ?? text);
