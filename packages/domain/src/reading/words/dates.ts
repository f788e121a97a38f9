import { readTime, spelledDays } from '../../table/dates.ts';

export interface NamedTime {
  /** YYYY-MM-DD */
  day: string;
  /** HH:MM:SS, where it follows the day. */
  time: string | null;
}

const MONTH = `(?:jan(?:uary?)?|j[äa]e?nner|feb(?:ruary?)?|m(?:[äa]|ae)r(?:ch|z)?|apr(?:il)?|ma[iy]|jun[ei]?|jul[iy]?|aug(?:ust)?|sep(?:t(?:ember)?)?|o[ck]t(?:ober)?|nov(?:ember)?|de[cz](?:ember)?)`;
const YEAR = '(?:19|20)\\d\\d';
/** The number of a frame, as in IMG_120524, is no date. */
const NO_COUNTER = '(?<!(?:img|dsc[fn]?|mg|pict?|bild|foto|photo|scan|nr|no)[_ .-]?)';

const pattern = (source: string) => new RegExp(`(?<!\\d)${source}(?!\\d)`, 'giu');

/** Each spelling with the ways to read it, as `spelledDays` takes them. The clearest come first. */
const SPELLINGS: [RegExp, (...parts: string[]) => string[]][] = [
  [pattern(`(${YEAR})([-_./ ])(\\d\\d?)\\2(\\d\\d?)`), (year, _, month, day) => [`${year}-${month}-${day}`]],
  [pattern(`(\\d\\d?)([-_. ])(\\d\\d?)\\2(${YEAR})`), (a, _, b, year) => dayFirst(a, b, year)],
  [pattern(`(\\d\\d?/\\d\\d?/${YEAR})`), (text) => [text]],
  [pattern(`(\\d\\d?)(?:st|nd|rd|th)?[-_. ]*(${MONTH})[-_., ]*(${YEAR})`), (...parts) => [parts.join(' ')]],
  [pattern(`(\\d\\d?)([-_.]?)(${MONTH})\\2(\\d\\d)`), (day, _, month, year) => [`${day} ${month} ${year}`]],
  [pattern(`(${MONTH})[-_. ]+(\\d\\d?)(?:st|nd|rd|th)?[-_, ]+(${YEAR})`), (...parts) => [parts.join(' ')]],
  [pattern(`(${YEAR})[-_. ]?(${MONTH})[-_. ]?(\\d\\d?)`), (...parts) => [parts.join(' ')]],
  [pattern(`(${YEAR}\\d{4})(?:\\d{6})?`), (text) => [text]],
  [pattern(`(\\d\\d)(\\d\\d)(${YEAR})`), dayFirst],
  [pattern(`(?<!\\d\\.)(\\d\\d?\\.\\d\\d?\\.\\d\\d)(?!\\.\\d)`), (text) => [text]],
  [
    pattern(`${NO_COUNTER}(?<![a-z]|\\d-)(\\d\\d)(-?)(\\d\\d)\\2(\\d\\d)(?![a-z])`),
    // No digital photo is from before 2000, which rules out most readings of six digits.
    (a, _, b, c) => [`20${a}-${b}-${c}`, `${a}/${b}/20${c}`],
  ],
];

/** Day first, as the region writes it, unless that is no date. */
function dayFirst(a: string, b: string, year: string) {
  return [Number(b) > 12 ? `${b}.${a}.${year}` : `${a}.${b}.${year}`];
}

const TIME_AFTER = /^(?:[-_ T]|[ ,]+(?:at|um) )?(\d\d)([-_.:]?)(\d\d)\2(\d\d)(?:\d{3})?(?!\d)/;

function timeAfter(text: string) {
  const parts = TIME_AFTER.exec(text);
  return parts && { time: readTime(`${parts[1]}:${parts[3]}:${parts[4]}`), length: parts[0].length };
}

/**
 * The first date in a text that has only one reading up to `today`, and the text without it, so that its digits are
 * not taken for something else.
 */
export function takeDate(text: string, today: string): { named: NamedTime | null; rest: string } {
  const thisYear = Number(today.slice(0, 4));
  for (const [spelling, readingsOf] of SPELLINGS) {
    for (const match of text.matchAll(spelling)) {
      const [whole, ...parts] = match;
      const days = readingsOf(...parts).flatMap((reading) => spelledDays(reading, thisYear));
      const [day, ...others] = new Set(days.filter((each) => each <= today));
      if (!day || others.length > 0) continue;
      const end = match.index + whole.length;
      const clock = timeAfter(text.slice(end));
      const rest = `${text.slice(0, match.index)} ${text.slice(end + (clock?.time ? clock.length : 0))}`;
      return { named: { day, time: clock?.time ?? null }, rest };
    }
  }
  return { named: null, rest: text };
}
