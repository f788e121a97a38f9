import { isOver, isWithdrawn, numbersOf, type BoardRow, type Movement } from './movement.ts';
import { POSITION_LIFE_MS } from './timing.ts';

export const newMovement = (row: BoardRow): Movement => ({
  ...row,
  status: row.status ?? 'scheduled',
  previousRegistration: null,
});

function aircraftOf(known: Movement, row: BoardRow) {
  const { registration, registrationKey } = row.registrationKey ? row : known;
  const swapped = known.registrationKey !== null && known.registrationKey !== registrationKey;
  // A vaguer name for the same aircraft, such as "Boeing 747" for a 747-8, is no news.
  const namesAnother = row.typeFamily ? row.typeFamily !== known.typeFamily : !known.typeName;
  const { typeIcao, typeFamily, typeName } =
    row.typeIcao || (row.typeName && (swapped || namesAnother)) ? row : known;
  const previousRegistration = swapped ? known.registration : known.previousRegistration;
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
    return { estimatedAt: row.estimatedAt, status, position: row.position };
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

/** Takes over what the row says. What it leaves blank about the flight and its aircraft stays as we knew it. */
export function updateMovement<Known extends Movement>(known: Known, row: BoardRow, now: Date): Known {
  const { farAirport, farAirportName } =
    row.farAirport || (row.farAirportName && !known.farAirport) ? row : known;
  return {
    ...known,
    ...aircraftOf(known, row),
    ...operatorOf(known, row),
    ...progressOf(known, row, now),
    callsign: row.callsign ?? known.callsign,
    farAirport,
    farAirportName,
    farAt: row.farAt ?? known.farAt,
  };
}
