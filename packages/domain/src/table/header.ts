import { foldTight } from '../text/fold.ts';

/** For each field, the titles that its column can have, best first. Case, accents and punctuation do not count. */
export type Columns<Field extends string> = Record<Field, readonly string[]>;

/** The position of each field's column. */
export type Mapping<Field extends string> = Partial<Record<Field, number>>;

export const HEADER_SEARCH_ROWS = 50;
const MAX_TITLE_LENGTH = 60;
const MAX_TITLES = 300;

/** A title as a whole, then its parts: "Datum (UTC)" and "Kennung / Registration" are understood too. */
function readingsOf(title: string) {
  if (title.length > MAX_TITLE_LENGTH) return [];
  return [title, title.replace(/[([].*/, ''), ...title.replace(/[([].*/, '').split('/')].map(foldTight);
}

function mapTitles<Field extends string>(titles: string[], columns: Columns<Field>) {
  const readings = titles.slice(0, MAX_TITLES).map(readingsOf);
  const mapping: Mapping<Field> = {};
  for (const depth of [1, Infinity]) {
    for (const field of Object.keys(columns) as Field[]) {
      for (const name of mapping[field] === undefined ? columns[field].map(foldTight) : []) {
        const taken = Object.values(mapping);
        const column = readings.findIndex(
          (list, at) => !taken.includes(at) && list.slice(0, depth).includes(name),
        );
        if (column < 0) continue;
        mapping[field] = column;
        break;
      }
    }
  }
  return mapping;
}

/** The row that names the most fields. Titles and empty rows may stand above it, and sorting can make it the last. */
export function findHeader<Field extends string>(rows: string[][], columns: Columns<Field>) {
  let best = { index: -1, mapping: {} as Mapping<Field>, matches: 0 };
  const filled = [...rows.keys()].filter((index) => rows[index]?.some(Boolean));
  for (const index of [...filled.slice(0, HEADER_SEARCH_ROWS), ...filled.slice(-1)]) {
    const mapping = mapTitles(rows[index] ?? [], columns);
    const matches = Object.keys(mapping).length;
    if (matches > best.matches) best = { index, mapping, matches };
  }
  return best;
}
