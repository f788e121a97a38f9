import { airlines } from '../../aircraft/airlines.ts';
import { registrationKey } from '../../aircraft/registration.ts';
import { remembering } from '../../text/remembering.ts';
import { textOf, type Inscription } from './inscription.ts';
import { lineOf, logOddsOf } from './letters.ts';
import { logPriorOf } from './registers.ts';

const capitalsOf = (text: string) => text.toUpperCase().replace(/[^A-Z\d]/g, '');
const titleOf = (name: string) => capitalsOf(name.replace(/ (air ?lines?|airways|cargo)$/i, ''));

const TITLES = airlines
  .flatMap(({ icao, name, aliases }) => [name, ...aliases].map((each) => ({ icao, title: titleOf(each) })))
  .filter(({ title }) => title.length >= 3);
/** What else is painted on airliners, and has the shape of a mark once a letter slips. */
const COMMON_WORDS =
  /AIRLINE|AIRWAY|AIRBUS|BOEING|CARGO|CHINA|JAPAN|DREAM|ALLIANCE|WORLD|PHOTO|SPOTT|^[AB]?(3[1-8]\d|7\d7)(NEO|MAX|\d{1,4}(ER)?)?$/;
/** A row of windows reads as zeros and eights. */
const WINDOWS = /^[0689ODCUE]*$|[0O]{4}/;
/** Whatever its letters are, this is no word. */
const DASHED_MARK = /(^| )[A-Z\d]{1,2}-[A-Z\d]{3,5}($| )/;

/** In log odds. Two or three letters fit one of thirty aircraft by chance now and then. */
const DOOR = { doubt: 4.5, most: 4 };
const PROMISING = 7;
/** In pixels. Narrower letters get misread in the same way in every look, a Q as an O above all. */
const SHARP_LETTER = 5.5;
const MOST_SPELLED = 24;

/** Photographers sign along the edges. Their names have made most of the wrong readings. */
const isWatermark = (inscription: Inscription) =>
  /[©@]|\.(com|de|net)/i.test(textOf(inscription)) || Math.abs(inscription.y - 0.5) > 0.44;

function classify(inscription: Inscription) {
  const text = capitalsOf(textOf(inscription));
  const titles = TITLES.filter(({ title }) => (title.length > 4 ? text.includes(title) : text === title));
  const isWord = titles.length > 0 || COMMON_WORDS.test(text) || WINDOWS.test(text);
  return {
    ...inscription,
    line: lineOf(inscription.letters),
    airlines: titles.map(({ icao }) => icao),
    mayBeMark: text.length >= 3 && (!isWord || DASHED_MARK.test(textOf(inscription))),
    mayBeDoor: text.length >= 2 && text.length <= 4,
  };
}

/**
 * The best look says whether the mark is there at all, since repeating a misreading makes it no truer. All looks
 * together choose among similar marks, each further one counting less.
 */
function weigh(logOdds: number[]) {
  const fitting = logOdds.filter((each) => each > 0).sort((a, b) => b - a);
  return { best: fitting[0] ?? 0, all: fitting.reduce((sum, each, rank) => sum + each / (rank + 1), 0) };
}

/** What the inscriptions of a photo, or of all frames of a burst, speak for. Odds are logarithms. */
export function evidenceOf(inscriptions: Inscription[]) {
  const painted = inscriptions.filter((inscription) => !isWatermark(inscription)).map(classify);
  const marks = painted.filter(({ mayBeMark }) => mayBeMark);
  const doors = painted.filter(({ mayBeDoor }) => mayBeDoor);

  const forMark = remembering((registration) =>
    weigh(marks.map(({ line }) => logOddsOf(line, registration))),
  );
  const forDoor = remembering((registration) => {
    const endings = [2, 3].map((length) => registrationKey(registration).slice(-length));
    const fits = doors.flatMap(({ line }) => endings.map((ending) => logOddsOf(line, ending) - DOOR.doubt));
    return Math.min(DOOR.most, Math.max(0, ...fits));
  });
  const spelled = [...new Set(marks.flatMap(({ spellings }) => spellings))]
    .map((registration) => ({
      registration,
      logPrior: logPriorOf(registrationKey(registration)),
      ...forMark(registration),
    }))
    .sort((a, b) => b.all + b.logPrior - a.all - a.logPrior)
    .slice(0, MOST_SPELLED);

  return {
    /** The registrations that the lines spell by themselves. */
    spelled,
    /** Whether a line comes near enough to one for another look to help. */
    isPromising: spelled.some(({ best }) => best > PROMISING),
    /** Whether it was read from letters that are large enough to trust with no flight to bear them out. */
    isSharp: (registration: string) =>
      marks.some(
        ({ width, spellings }) =>
          width >= SHARP_LETTER * registration.length && spellings[0] === registration,
      ),
    /** The ICAO codes of the airlines whose titles were read. */
    airlines: new Set(painted.flatMap((each) => each.airlines)),
    /** For the whole registration, as on the rear fuselage or under the wing. */
    forMark,
    /** For its last letters, which airlines repeat on the nose gear's doors and the fin. */
    forDoor,
  };
}

export type Evidence = ReturnType<typeof evidenceOf>;
