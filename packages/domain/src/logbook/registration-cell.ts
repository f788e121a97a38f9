import { hasNationalMark, parseRegistration } from '../aircraft/registration.ts';

const MAX_WORDS = 12;
/** "54 + 01" is three words. */
const MAX_PARTS = 3;

/** "D.ABYT" and "D_ABYT" stand for a dash. A Spanish serial's dot is its own. */
const spelled = (text: string) =>
  parseRegistration(text) ?? parseRegistration(text.replace(/^([A-Z]{1,2})[._](?=\w{3})/i, '$1-'));

const isMarked = (text: string) => hasNationalMark(spelled(text) ?? '');
/** Among other words, a registration must look like one: "Delta" would do for D-ELTA. */
const standsOut = (word: string) => /\w[-+]\w/.test(word) && isMarked(word);

/** The registration in a cell such as "D-AIRX Weimar", and the cell's other words. */
export function readRegistrationCell(cell: string) {
  const words = cell.split(/[\s,;/]+|(?=\()/).filter(Boolean);
  const taking = (start: number, count: number) => {
    const registration = spelled(words.slice(start, start + count).join(' '));
    const others = [...words.slice(0, start), ...words.slice(start + count)];
    return registration && { registration, rest: others.join(' '), namesAnother: others.some(standsOut) };
  };
  if (words.length === 1 || isMarked(cell)) return taking(0, words.length);
  if (words.length > MAX_WORDS) return null;

  const clear = words.findIndex(standsOut);
  if (clear >= 0) return taking(clear, 1);
  for (let count = MAX_PARTS; count > 1; count--) {
    if (isMarked(words.slice(0, count).join(' '))) return taking(0, count);
  }
  return taking(0, words.length) ?? (/\d/.test(words[0] ?? '') ? taking(0, 1) : null);
}
