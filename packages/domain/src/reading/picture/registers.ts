import { hasNationalMark } from '../../aircraft/registration.ts';

const LETTERS_3 = 26 ** 3;

/**
 * A register's shape without the dash, a rough share that it has among photographed aircraft, and how many marks
 * share that. The first that fits counts. It settles, for one, that B-32AH is likelier than 8-32AH.
 */
const REGISTERS: [shape: RegExp, share: number, marks: number][] = [
  [/^DA[A-Z]{3}$/, 0.08, LETTERS_3],
  [/^D[BCEFGHIKM][A-Z]{3}$/, 0.02, 9 * LETTERS_3],
  [/^(HB|OE|PH|EI|EC|TC|9H|A6|A7|SP|VH|VT)[A-Z]{3}$/, 0.24, 12 * LETTERS_3],
  [
    /^(OO|OY|OH|OK|OM|LN|LX|LY|LZ|SE|SX|SU|CS|CN|CC|HA|HS|HZ|YL|YR|YU|TF|TS|ES|ET|UR|ZK|ZS|XA|PK|PR|PS|PT|LV|AP|JY|VP|VQ|9V|9M|9K|9A|4X|4R|5Y|7T|T7)[A-Z]{3}$/,
    0.2,
    47 * LETTERS_3,
  ],
  [/^(F[GH]|C[FG])[A-Z]{3}$/, 0.08, 4 * LETTERS_3],
  [/^G[A-Z]{4}$/, 0.05, 26 * LETTERS_3],
  [/^N[1-9]\d\d[A-HJ-NP-Z]{2}$/, 0.12, 900 * 24 ** 2],
  [/^N[1-9]\d{3}[\dA-HJ-NP-Z]$/, 0.04, 9000 * 34],
  [/^N[1-9](\d{2,3}|\d{1,2}[A-HJ-NP-Z]|\d?[A-HJ-NP-Z]{2})$/, 0.01, 90_000],
  [/^B[1-9]\d{3}$/, 0.04, 9000],
  [/^B[1-3]\d(\d[A-Z]|[A-Z][\dA-Z])$/, 0.02, 30 * 1200],
  [/^B(1[678]|5[08])\d{3}$/, 0.01, 5000],
  [/^B[HKLM][A-Z]{2}$/, 0.01, 4 * 26 ** 2],
  [/^JA\d{3}[\dA-HJ-NP-Z]$/, 0.03, 34_000],
  [/^JA\d\d[A-HJ-NP-Z]{2}$/, 0.005, 57_600],
  [/^HL[78]\d{3}$/, 0.02, 2000],
  [/^(VNA\d{3}|RPC\d{4}|RA\d{5})$/, 0.02, 30_000],
  [/^(A4O|A9C|9XR)[A-Z]{2,3}$/, 0.005, LETTERS_3],
  [/^[1-9]\d\+\d\d$/, 0.005, 9000],
];
const ELSEWHERE = Math.log(0.02 / (150 * LETTERS_3));

/** The logarithm of how likely any photo is to show this mark. It is -Infinity for what is no registration. */
export function logPriorOf(key: string) {
  const register = REGISTERS.find(([shape]) => shape.test(key));
  if (register) return Math.log(register[1] / register[2]);
  // Longer marks come from more combinations.
  return key.length >= 5 && hasNationalMark(key) ? ELSEWHERE - (key.length - 5) * Math.log(100) : -Infinity;
}
