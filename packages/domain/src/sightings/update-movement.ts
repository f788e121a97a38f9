import {
  isGuess,
  isOver,
  isTakenBack,
  isWithdrawn,
  numbersOf,
  type BoardRow,
  type Movement,
} from './movement.ts';
import { POSITION_LIFE_MS } from './timing.ts';

export const newMovement = (row: BoardRow): Movement => ({
  ...row,
  status: row.status ?? 'scheduled',
  previousRegistration: null,
});

/** An aircraft that is seen to come down outweighs a forecast, and a forecast a tip. */
function trustIn(each: Movement | BoardRow) {
  if (each.certainty === 'confirmed') return 3;
  if (!isGuess(each)) return 2;
  return each.certainty === 'likely' ? 1 : 0;
}

const CONFIRMED = { certainty: 'confirmed', reason: null } as const;
const NO_AIRCRAFT = { registration: null, registrationKey: null, ...CONFIRMED };

const isOtherType = (known: Movement, row: BoardRow) =>
  known.typeFamily !== null && row.typeFamily !== null && known.typeFamily !== row.typeFamily;

/** All that a guess can do to a timetable's flight: fill its blank registration, and take that back. */
function guessAircraft(known: Movement, row: BoardRow) {
  const isOpen = known.registrationKey === null || trustIn(known) <= trustIn(row);
  if (!isOpen || !row.registrationKey) return {};
  if (isTakenBack(row)) return NO_AIRCRAFT;
  const { registration, registrationKey, certainty, reason } = row;
  return isOtherType(known, row) ? {} : { registration, registrationKey, certainty, reason };
}

function certaintyOf(known: Movement, row: BoardRow) {
  if (known.inferred && row.inferred) {
    const { certainty, reason } = trustIn(row) >= trustIn(known) || isWithdrawn(known.status) ? row : known;
    return { certainty, reason };
  }
  // A timetable knows the flight. Its aircraft is settled once it is named or seen.
  if (row.registrationKey || !known.registrationKey) return CONFIRMED;
  if (known.inferred && isTakenBack(known)) return NO_AIRCRAFT;
  if (!isGuess(known)) return CONFIRMED;
  return isOtherType(known, row) ? NO_AIRCRAFT : {};
}

function aircraftOf(known: Movement, row: BoardRow) {
  const { registration, registrationKey } = row.registrationKey ? row : known;
  const swapped = known.registrationKey !== null && known.registrationKey !== registrationKey;
  // A vaguer name for the same aircraft, such as "Boeing 747" for a 747-8, is no news.
  const namesAnother = row.typeFamily ? row.typeFamily !== known.typeFamily : !known.typeName;
  const { typeIcao, typeFamily, typeName } =
    row.typeIcao || (row.typeName && (swapped || namesAnother)) ? row : known;
  // A guess was never planned, and an aircraft that is back was not replaced.
  const planned = known.previousRegistration ?? (swapped && !isGuess(known) ? known.registration : null);
  const previousRegistration = planned === registration ? null : planned;
  return { registration, registrationKey, previousRegistration, typeIcao, typeFamily, typeName };
}

function operatorOf(known: Movement, row: BoardRow) {
  // A board that lists a codeshare first, or alone, does not change who flies.
  const isCodeshare =
    row.role === 'codeshare' ||
    (row.role === null && row.flightNo !== null && known.codeshares.includes(row.flightNo));
  const [first, second] = isCodeshare || (row.inferred && !known.inferred) ? [known, row] : [row, known];
  const flightNo = first.flightNo ?? second.flightNo;
  const { airlineIcao, airlineName } =
    first.airlineIcao || (first.airlineName && !second.airlineIcao) ? first : second;
  const numbers = new Set([...known.codeshares, ...(row.inferred ? [] : numbersOf(row))]);
  return {
    flightNo,
    codeshares: [...numbers].filter((number) => number !== flightNo).sort(),
    airlineIcao,
    airlineName,
  };
}

function progressOf(known: Movement, row: BoardRow, now: Date) {
  if (row.inferred) {
    // A position cannot overrule a timetable's word that the flight is off.
    const status = isWithdrawn(known.status) && !known.inferred ? known.status : (row.status ?? known.status);
    const source = known.inferred ? row.source : known.source;
    return { estimatedAt: row.estimatedAt ?? row.scheduledAt, status, position: row.position, source };
  }
  const status = row.status ?? known.status;
  const isTracked =
    known.position !== null &&
    now.getTime() - Date.parse(known.position.at) <= POSITION_LIFE_MS &&
    !isOver(status) &&
    !isWithdrawn(status) &&
    !isWithdrawn(known.status);
  const timetable = { scheduledAt: row.scheduledAt, inferred: false, source: row.source };
  return isTracked ? timetable : { ...timetable, estimatedAt: row.estimatedAt, status, position: null };
}

/**
 * Takes over what the row says. What it leaves blank about the flight and its aircraft stays as we knew it, and so does
 * all that a surer source has said.
 */
export function updateMovement<Known extends Movement>(known: Known, row: BoardRow, now: Date): Known {
  if (isGuess(row) && !known.inferred) return { ...known, ...guessAircraft(known, row) };
  if ((isGuess(row) || isTakenBack(row)) && trustIn(row) < trustIn(known)) return known;
  const { farAirport, farAirportName } =
    row.farAirport || (row.farAirportName && !known.farAirport) ? row : known;
  return {
    ...known,
    ...aircraftOf(known, row),
    ...operatorOf(known, row),
    ...progressOf(known, row, now),
    ...certaintyOf(known, row),
    divertedFrom: row.divertedFrom ?? known.divertedFrom,
    callsign: row.callsign ?? known.callsign,
    farAirport,
    farAirportName,
    farAt: row.farAt ?? known.farAt,
  };
}
