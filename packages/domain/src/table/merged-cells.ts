import { strFromU8 } from 'fflate';

/** Counted from 0. The workbook reader does not report merged cells. */
interface Merge {
  column: number;
  firstRow: number;
  lastRow: number;
}

export const columnNumber = (letters: string) =>
  letters.split('').reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);

const attribute = (tag: string, name: string) =>
  new RegExp(`[\\s:]${name}=["']([^"']*)`).exec(tag)?.[1] ?? '';

/** In the order of the workbook's sheets. */
export function mergesBySheet(parts: Record<string, Uint8Array>) {
  const tags = (part: string, name: string) =>
    strFromU8(parts[part] ?? new Uint8Array()).match(new RegExp(`<(\\w+:)?${name}\\s[^<>]*>`, 'g')) ?? [];
  const partById = new Map(
    tags('xl/_rels/workbook.xml.rels', 'Relationship').map((tag) => [
      attribute(tag, 'Id'),
      attribute(tag, 'Target').replace(/^(\/xl\/)?/, 'xl/'),
    ]),
  );
  return tags('xl/workbook.xml', 'sheet').map((sheet) =>
    tags(partById.get(attribute(sheet, 'id')) ?? '', 'mergeCell').flatMap((tag): Merge[] => {
      const [, letters, first, last] = /^([A-Z]+)(\d+):[A-Z]+(\d+)$/.exec(attribute(tag, 'ref')) ?? [];
      return letters
        ? [{ column: columnNumber(letters) - 1, firstRow: Number(first) - 1, lastRow: Number(last) - 1 }]
        : [];
    }),
  );
}

/** A cell that is merged downwards, such as one date for a day's sightings, counts for each row that holds anything. */
export function fillMerged(rows: string[][], merges: Merge[]) {
  const holdsAnything = merges.length > 0 ? rows.map((cells) => cells.some(Boolean)) : [];
  const filledTo = new Map<number, number>();
  for (const { column, firstRow, lastRow } of merges.sort((a, b) => a.firstRow - b.firstRow)) {
    const value = rows[firstRow]?.[column];
    // Real merges never overlap, and overlapping ones would multiply the work.
    if (!value || firstRow <= (filledTo.get(column) ?? -1)) continue;
    filledTo.set(column, lastRow);
    rows.slice(firstRow, lastRow + 1).forEach((cells, at) => {
      if (holdsAnything[firstRow + at]) cells[column] ||= value;
    });
  }
  return rows;
}
