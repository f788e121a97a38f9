/** Letters that are no plain letter with an accent, spelled as PostgreSQL's `unaccent` does. */
// prettier-ignore
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ð: 'd', đ: 'd', ħ: 'h', ı: 'i', ł: 'l', þ: 'th',
};

/** Makes spellings of a name comparable: "Zürich", "Zuerich" and "zurich" all become "zurich". */
export const fold = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[ßæœøðđħıłþ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/([aou])e/g, '$1')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

/** Also ignores where the words break, as in "Sun Express" and "SunExpress". */
export const foldTight = (text: string) => fold(text.replace(/[\s\-./_']+/g, '')).replace(/ /g, '');
