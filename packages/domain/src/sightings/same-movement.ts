import { HOUR_MS } from '../time/units.ts';
import {
  isGuess,
  isOnlyTip,
  isOver,
  isTakenBack,
  isWithdrawn,
  numbersOf,
  timeOf,
  type BoardRow,
  type Movement,
} from './movement.ts';

export const RETIMING_REACH_MS = 12 * HOUR_MS;
/** No aircraft lands twice at one airport within this time, so it needs no flight number to be recognised. */
const TURNAROUND_MS = HOUR_MS;
/** How far an estimate from a position may lie from the timetable's time for the same landing. */
const INFERENCE_REACH_MS = 3 * HOUR_MS;
/** How far a forecast may be off. Any further, and it is the aircraft's next rotation. */
const FORECAST_REACH_MS = 2 * HOUR_MS;

const gap = (a: string, b: string) => Math.abs(Date.parse(a) - Date.parse(b));
const agree = (a: string | null, b: string | null) => a !== null && a === b;
const clash = (a: string | null, b: string | null) => a !== null && b !== null && a !== b;

/** The evidence that a row is a known movement, strongest first. */
const EVIDENCE = [
  'unchanged',
  'swapped',
  'renumbered',
  'retimedWithAircraft',
  'retimed',
  'sameAircraft',
  'sameCallsign',
  'foreseen',
  'nothingAgainst',
  'takenBack',
] as const;

type Evidence = (typeof EVIDENCE)[number];

export const shareNumber = (a: Movement | BoardRow, b: Movement | BoardRow) =>
  numbersOf(a).some((number) => number === b.flightNo || b.codeshares.includes(number));

const isForecast = (each: Movement | BoardRow) =>
  each.inferred && isGuess(each) && each.certainty === 'likely';
const namedAircraft = (each: Movement | BoardRow) => (isGuess(each) ? null : each.registrationKey);

/** A tip often knows only the type, such as "a C-17 at noon". */
function fitsTipByType(a: Movement | BoardRow, b: Movement | BoardRow) {
  const isUnnamed = [a, b].some((each) => isOnlyTip(each) && !each.registrationKey);
  const sameType = a.typeIcao && b.typeIcao ? a.typeIcao === b.typeIcao : agree(a.typeFamily, b.typeFamily);
  return (
    isUnnamed &&
    sameType &&
    !clash(a.airlineIcao, b.airlineIcao) &&
    gap(timeOf(a), timeOf(b)) <= FORECAST_REACH_MS
  );
}

function reachOf(known: Movement, row: BoardRow) {
  if (isOnlyTip(known) && isOnlyTip(row)) return FORECAST_REACH_MS;
  const sameFlight = agree(known.callsign, row.callsign) || shareNumber(known, row);
  if ((isForecast(known) || isForecast(row)) && !sameFlight) return FORECAST_REACH_MS;
  return known.inferred && row.inferred ? 2 * INFERENCE_REACH_MS : INFERENCE_REACH_MS;
}

function inferredEvidence(known: Movement, row: BoardRow, shift: number): Evidence | null {
  const sameAircraft = agree(known.registrationKey, row.registrationKey);
  // A guess can be right about the aircraft and the time, and wrong about the far end.
  const isSameVisit = sameAircraft && shift < TURNAROUND_MS && (isGuess(known) || isGuess(row));
  if (shift > reachOf(known, row) || (clash(known.farAirport, row.farAirport) && !isSameVisit)) return null;
  if (isTakenBack(row)) {
    const isSame = sameAircraft || (!row.registrationKey && agree(known.callsign, row.callsign));
    return isSame ? 'takenBack' : null;
  }
  if (sameAircraft) {
    if (known.inferred && isGuess(known) && !isGuess(row)) return 'foreseen';
    // A shuttle is back within hours: once its landing is well past, a position belongs to the next one.
    const isNextVisit =
      row.position && Date.parse(row.position.at) - Date.parse(timeOf(known)) > TURNAROUND_MS;
    return isNextVisit && !agree(known.callsign, row.callsign) ? null : 'sameAircraft';
  }
  if (agree(known.callsign, row.callsign) || shareNumber(known, row)) return 'sameCallsign';
  if (fitsTipByType(known, row)) return 'nothingAgainst';
  const sameLeg = agree(known.farAirport, row.farAirport) && agree(known.airlineIcao, row.airlineIcao);
  const undisputed =
    !clash(known.inferred ? known.registrationKey : namedAircraft(known), row.registrationKey) &&
    !clash(known.callsign, row.callsign);
  return sameLeg && undisputed && shift <= TURNAROUND_MS / 2 ? 'nothingAgainst' : null;
}

function sameTimeEvidence(known: Movement, row: BoardRow): Evidence | null {
  const otherAircraft = clash(known.registrationKey, row.registrationKey);
  if (shareNumber(known, row)) return otherAircraft ? 'swapped' : 'unchanged';
  if (agree(known.registrationKey, row.registrationKey)) return 'renumbered';
  const disputed =
    otherAircraft ||
    clash(known.flightNo, row.flightNo) ||
    clash(known.typeIcao, row.typeIcao) ||
    clash(known.farAirport, row.farAirport) ||
    (known.airlineIcao && row.airlineIcao
      ? known.airlineIcao !== row.airlineIcao
      : clash(known.airlineName, row.airlineName));
  if (disputed) return null;
  // One has only a registration and the other only a number: the time alone is too little to join them.
  const bothNamed = [known, row].every((each) => each.registrationKey ?? each.flightNo);
  return bothNamed && !agree(known.airlineIcao, row.airlineIcao) ? null : 'nothingAgainst';
}

function retimedEvidence(known: Movement, row: BoardRow, shift: number): Evidence | null {
  const sameAircraft = agree(known.registrationKey, row.registrationKey);
  if (shareNumber(known, row)) {
    if (shift > RETIMING_REACH_MS) return null;
    return sameAircraft ? 'retimedWithAircraft' : 'retimed';
  }
  const isSameVisit =
    sameAircraft &&
    shift < TURNAROUND_MS &&
    !clash(known.flightNo, row.flightNo) &&
    !isWithdrawn(known.status);
  return isSameVisit ? 'sameAircraft' : null;
}

/**
 * How badly a row fits a known movement of the same airport and direction: the lowest cost is the best fit, and
 * null means that they are two movements.
 */
export function costOfPairing(known: Movement, row: BoardRow): number | null {
  const inferred = known.inferred || row.inferred;
  if (!inferred && known.scheduledAt === row.scheduledAt) return costOf(sameTimeEvidence(known, row), 0);
  const shift = Math.min(gap(known.scheduledAt, row.scheduledAt), gap(timeOf(known), timeOf(row)));
  // What has landed or left cannot move into the future, though a guess may not have heard of it yet.
  if (isOver(known.status) && !isOver(row.status) && !(isGuess(row) && shift < TURNAROUND_MS)) return null;
  return costOf(inferred ? inferredEvidence(known, row, shift) : retimedEvidence(known, row, shift), shift);
}

/** Whether a guess that no row has claimed was about the movement that a surer source now describes. */
export const wasGuessAt = (leftover: Movement, movement: Movement) =>
  leftover.inferred &&
  isGuess(leftover) &&
  !isGuess(movement) &&
  (agree(leftover.registrationKey, movement.registrationKey) || fitsTipByType(leftover, movement)) &&
  gap(timeOf(leftover), timeOf(movement)) <= FORECAST_REACH_MS;

const costOf = (evidence: Evidence | null, shift: number) =>
  evidence && EVIDENCE.indexOf(evidence) * (RETIMING_REACH_MS + 1) + shift;
